import type { ReactElement } from 'react';

import { Column, Row } from './Stack';
import { Text } from './Text';

interface FigureRowProps {
  figures: readonly { label: string; value: string }[];
  isOnBrand?: boolean;
}

/** Equal columns, each with a figure above its label. */
export function FigureRow({ figures, isOnBrand }: FigureRowProps): ReactElement {
  return (
    <Row align="flex-start">
      {figures.map(({ label, value }) => (
        <Column
          key={label}
          flex={1}
          align="center"
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
        >
          <Text variant="figure" color={isOnBrand ? 'onBrand' : 'onSurface'}>
            {value}
          </Text>
          <Text
            variant="caption"
            color={isOnBrand ? 'onBrandVariant' : 'onSurfaceVariant'}
            align="center"
          >
            {label}
          </Text>
        </Column>
      ))}
    </Row>
  );
}
