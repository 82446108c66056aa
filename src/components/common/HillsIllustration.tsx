import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Circle, Ellipse, Path } from 'react-native-svg';

import { useAppTheme } from '@/theme';

interface HillsIllustrationProps {
  /** Ends the drawing in a curve of the page's background color. */
  hasCurvedBase?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Hills, a green and the sun. It covers its container and is anchored to the bottom edge. */
export function HillsIllustration({ hasCurvedBase, style }: HillsIllustrationProps): ReactElement {
  const { colors, mapColors } = useAppTheme();
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <Svg width="100%" height="100%" viewBox="0 0 390 220" preserveAspectRatio="xMidYMax slice">
        <Path d="M0 0H390V170H0Z" fill={colors.brand} />
        <Circle cx={312} cy={68} r={33} fill={colors.gold} />
        <Path d="M0 104C60 62 122 68 188 98S322 142 390 88V180H0Z" fill={colors.hillMiddle} />
        <Path
          d={`M0 156C84 104 172 108 250 126S360 142 390 134${hasCurvedBase ? 'V200C290 222 210 160 0 198' : 'V220H0'}Z`}
          fill={colors.hillBack}
        />
        <Ellipse cx={184} cy={146} rx={78} ry={17} fill={mapColors.green} />
        <Ellipse cx={176} cy={146} rx={7} ry={2.6} fill={colors.brandShade} />
        <Path d="M177 64L214 77L177 90Z" fill={colors.gold} />
        <Path d="M176 63V145" stroke={colors.ball} strokeWidth={3} strokeLinecap="round" />
        <Circle cx={197} cy={145} r={4.5} fill={colors.ball} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
});
