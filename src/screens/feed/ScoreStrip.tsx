import {
  calculateScorecard,
  classifyScore,
  type ScorecardHole,
  type ScoredRound,
} from '@tap-in/golf-rules';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { Row } from '@/components/common';
import { spacing, useAppTheme, type AppTheme } from '@/theme';

/** Most amateurs' holes are bogeys, so fading them makes the other scores stand out. */
const BOGEY_OPACITY = 0.55;

function getSegmentStyle({ gross, par }: ScorecardHole, theme: AppTheme): ViewStyle {
  if (gross === null || par === null) return { backgroundColor: theme.colors.outlineVariant };
  const category = classifyScore(gross, par);
  return {
    backgroundColor: theme.scoreColors[category],
    opacity: category === 'bogey' && !theme.dark ? BOGEY_OPACITY : 1,
  };
}

/** One segment per hole in its score's color. It is decorative: the post's scorecard has the figures. */
export function ScoreStrip({ round }: { round: ScoredRound }): ReactElement {
  const theme = useAppTheme();

  return (
    <Row aria-hidden gap="xxs">
      {calculateScorecard(round).holes.map((hole) => (
        <View key={hole.number} style={[styles.segment, getSegmentStyle(hole, theme)]} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  segment: { flex: 1, height: spacing.sm, borderRadius: 3 },
});
