import { classifyScore, type ScoreCategory } from '@tap-in/golf-rules';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/common';
import { createThemedStyles, radii } from '@/theme';

type MarkShape = Exclude<ScoreCategory, 'triple'>;

function getMarkShape(strokes: number, par: number | null): MarkShape {
  const category = par === null ? 'par' : classifyScore(strokes, par);
  return category === 'triple' ? 'double' : category;
}

interface ScoreMarkProps {
  strokes: number;
  par: number | null;
  /** Draws a dashed mark around the hole cap that `strokes` then holds. */
  isPickedUp?: boolean;
  size?: number;
}

/** A score inside its scorecard symbol: circles under par, squares over par. */
export function ScoreMark({ strokes, par, isPickedUp, size = 24 }: ScoreMarkProps): ReactElement {
  const styles = useStyles();
  const shape = isPickedUp ? 'pickedUp' : getMarkShape(strokes, par);

  return (
    <View style={[styles.mark, styles[shape], { width: size, height: size }]}>
      {shape === 'eagle' && <View style={[styles.innerLine, styles.eagleInnerLine]} />}
      {shape === 'double' && <View style={[styles.innerLine, styles.doubleInnerLine]} />}
      <Text
        variant="figureTiny"
        allowFontScaling={false}
        style={[
          { fontSize: size * (strokes > 9 ? 0.54 : 0.64), lineHeight: size * 0.8 },
          shape === 'bogey' && styles.bogeyText,
          (shape === 'birdie' || shape === 'double') && styles.filledText,
        ]}
      >
        {strokes}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, scoreColors }) => ({
  mark: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.mark },
  eagle: {
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: scoreColors.eagle,
    backgroundColor: colors.goldContainer,
  },
  birdie: { borderRadius: radii.pill, backgroundColor: scoreColors.birdie },
  par: {},
  bogey: { borderWidth: 1.25, borderColor: scoreColors.bogeyOutline },
  double: { backgroundColor: scoreColors.double },
  pickedUp: { borderWidth: 1.25, borderStyle: 'dashed', borderColor: colors.onSurfaceVariant },
  innerLine: { position: 'absolute', borderWidth: 1 },
  eagleInnerLine: { inset: 1, borderRadius: radii.pill, borderColor: scoreColors.eagle },
  doubleInnerLine: { inset: 2, borderRadius: radii.mark - 2, borderColor: scoreColors.onMark },
  bogeyText: { color: scoreColors.bogeyOutline },
  filledText: { color: scoreColors.onMark },
}));
