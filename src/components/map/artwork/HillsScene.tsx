import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { useAppTheme } from '@/theme';

import type { ScreenPoint, Size } from '../drawing/camera';
import { FlagGlyph } from '../drawing/FlagGlyph';

interface HillsSceneProps {
  size: Size;
  /** Where the flag stands, which the caller keeps clear of text and controls. */
  cup: ScreenPoint;
  scale: number;
  hasSun?: boolean;
}

/** The stand-in for missing geometry. Its hills extend far enough around `cup` to fill any canvas. */
export function HillsScene({ size, cup, scale, hasSun }: HillsSceneProps): ReactElement {
  const { colors, mapColors } = useAppTheme();
  return (
    <>
      <Rect {...size} fill={colors.brand} />
      <G transform={`translate(${cup.x} ${cup.y}) scale(${scale})`}>
        {hasSun && <Circle cx={76} cy={-112} r={26} fill={colors.gold} />}
        <Path
          d="M-1500 -40C-700 -40 -420 -30 -300 -66S-120 -60 -40 -84S110 -122 220 -78S700 -40 1500 -40V1500H-1500Z"
          fill={mapColors.farHill}
        />
        <Path
          d="M-1500 0C-600 0 -360 -10 -250 -52S-70 -76 10 -50S140 -30 230 -56S700 0 1500 0V1500H-1500Z"
          fill={colors.hillMiddle}
        />
        <Path
          d="M-1500 60C-600 60 -330 56 -210 12S-30 -42 60 -26S200 10 1500 30V1500H-1500Z"
          fill={colors.hillBack}
        />
        <Ellipse cx={4} rx={72} ry={19} fill={mapColors.fairway} />
        <Ellipse cx={4} rx={64} ry={15} fill={mapColors.green} />
        <FlagGlyph x={0} y={0} scale={3} />
        <Circle cx={26} cy={2} r={4} fill={colors.ball} />
      </G>
    </>
  );
}
