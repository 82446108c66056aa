import type { ScorecardHole } from '@tap-in/golf-rules';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Badge, Touchable } from '@/components/common';
import { sizes } from '@/theme';

import { describeHoleScore, formatScoreName } from '../scoreLabels';

interface PreviousHoleLinkProps {
  hole: ScorecardHole;
  onPress: () => void;
}

/** The last result, which stays in view after play advances and leads back to its hole. */
export function PreviousHoleLink({ hole, onPress }: PreviousHoleLinkProps): ReactElement | null {
  if (hole.gross === null || hole.par === null) return null;
  const result = hole.isPickedUp ? 'Picked up' : formatScoreName(hole.gross, hole.par);

  return (
    <Touchable
      aria-label={`Return to hole ${hole.number}, ${describeHoleScore(hole)}`}
      onPress={() => onPress()}
      style={styles.link}
    >
      <Badge icon="arrow-u-left-top" tone="neutral" label={`Hole ${hole.number}: ${result}`} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
