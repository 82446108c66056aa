import type { ReactElement } from 'react';

import { Column, Text } from '@/components/common';
import { BLANK } from '@/utils/formatNumbers';

export const NO_DATA_LABEL = 'None yet';

interface StatisticProps {
  label: string;
  value: string;
  /** How much data is behind `value`, as in "20 rounds". */
  sampleSize: string;
  flex?: number;
}

export function Statistic({ label, value, sampleSize, flex }: StatisticProps): ReactElement {
  const isBlank = value === BLANK;
  return (
    <Column
      flex={flex}
      accessible
      role="group"
      aria-label={`${label}: ${isBlank ? NO_DATA_LABEL : `${value}, ${sampleSize}`}`}
    >
      <Text variant="captionStrong">{label}</Text>
      <Text variant="figure" color={isBlank ? 'onSurfaceVariant' : 'onSurface'}>
        {value}
      </Text>
      <Text variant="caption" color="onSurfaceVariant">
        {isBlank ? NO_DATA_LABEL : sampleSize}
      </Text>
    </Column>
  );
}
