import type { ReactElement } from 'react';
import { Ellipse, G, Path } from 'react-native-svg';

import { useAppTheme } from '@/theme';

import type { ScreenPoint } from './camera';

/** An SVG flagstick, 24 units high at `scale` 1, whose cup is at `x` and `y`. */
export function FlagGlyph({ x, y, scale = 1 }: ScreenPoint & { scale?: number }): ReactElement {
  const { colors } = useAppTheme();
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`}>
      <Ellipse rx={2.8} ry={2 / Math.sqrt(scale)} fill={colors.brandShade} />
      <Path d="M0.5 -23L14 -18L0.5 -13Z" fill={colors.gold} />
      <Path
        d="M0 -23V-0.5"
        stroke={colors.ball}
        strokeWidth={1.8 / Math.sqrt(scale)}
        strokeLinecap="round"
      />
    </G>
  );
}
