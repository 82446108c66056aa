import type { ReactElement } from 'react';

import { Column, Row } from './Stack';
import { Text } from './Text';

/** Beyond this, "100%" and "Differential" wrap in a quarter of a 360-point window. */
const MAX_FONT_SCALE = 1.15;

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
          <Text
            variant="figure"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            color={isOnBrand ? 'onBrand' : 'onSurface'}
          >
            {value}
          </Text>
          <Text
            variant="caption"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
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
