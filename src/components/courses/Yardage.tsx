import type { ReactElement } from 'react';

import { Text } from '@/components/common';
import { formatInteger } from '@/utils/formatNumbers';

export function Yardage({ yards }: { yards: number | null }): ReactElement {
  return (
    <Text variant="figureSmall" color={yards === null ? 'onSurfaceVariant' : 'onSurface'}>
      {formatInteger(yards)}
      <Text variant="caption" color="onSurfaceVariant">
        {' yd'}
      </Text>
    </Text>
  );
}
