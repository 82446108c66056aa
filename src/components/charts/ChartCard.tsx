import type { ReactElement, ReactNode } from 'react';

import { Card, Column, Text } from '@/components/common';

interface ChartCardProps {
  title: string;
  /** How much data is behind the figures, as in "360 holes". */
  sampleSize: string;
  children: ReactNode;
}

export function ChartCard({ title, sampleSize, children }: ChartCardProps): ReactElement {
  return (
    <Card>
      <Column gap="md">
        <Text role="heading" variant="bodyStrong">
          {title}
          <Text variant="caption" color="onSurfaceVariant">
            {` · ${sampleSize}`}
          </Text>
        </Text>
        {children}
      </Column>
    </Card>
  );
}
