import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Pattern } from 'react-native-svg';

import { Icon, Text } from '@/components/common';
import { createThemedStyles, radii, useAppTheme } from '@/theme';

const BALL_SIZE = 66;
const BALL_RADIUS = BALL_SIZE / 2;

/** The golf ball on the tab bar. During a round it shows `holeNumber`. */
export function PlayBall({ holeNumber }: { holeNumber: number | undefined }): ReactElement {
  const styles = useStyles();
  const { colors } = useAppTheme();

  return (
    <View aria-hidden style={styles.ball}>
      <Svg width={BALL_SIZE} height={BALL_SIZE} style={StyleSheet.absoluteFill}>
        <Defs>
          <Pattern id="dimples" width={10} height={17} patternUnits="userSpaceOnUse">
            <Circle cx={2.5} cy={4} r={1.9} fill={colors.ballDimple} />
            <Circle cx={7.5} cy={12.5} r={1.9} fill={colors.ballDimple} />
          </Pattern>
        </Defs>
        <Circle cx={BALL_RADIUS} cy={BALL_RADIUS} r={BALL_RADIUS - 2} fill="url(#dimples)" />
      </Svg>
      {holeNumber === undefined ? (
        <Icon name="golf" size={36} color="onBall" />
      ) : (
        <Text variant="figureLarge" color="onBall" allowFontScaling={false}>
          {holeNumber}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  ball: {
    width: BALL_SIZE,
    height: BALL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.ball,
    boxShadow: `0 3px 8px -2px ${colors.backdrop}`,
  },
}));
