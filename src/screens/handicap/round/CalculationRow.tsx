import type { ReactElement } from 'react';

import { ListRow, Text, type ListRowProps } from '@/components/common';

interface CalculationRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'leading'> {
  figure: string;
  isResult?: boolean;
}

export function CalculationRow({
  figure,
  isResult,
  ...rowProps
}: CalculationRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Text
          variant={isResult ? 'figure' : 'figureSmall'}
          color={isResult ? 'primary' : 'onSurface'}
        >
          {figure}
        </Text>
      }
    />
  );
}
