import {
  calculateScorecard,
  getCardHole,
  type GroupPlayer,
  type ScorecardHole,
} from '@tap-in/golf-rules';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Row, Text, Touchable } from '@/components/common';
import { describeHoleScore } from '@/components/scorecard/scoreLabels';
import { ScoreMark } from '@/components/scorecard/ScoreMark';
import { createThemedStyles, radii, spacing } from '@/theme';
import { BLANK } from '@/utils/formatNumbers';

export const TURN_BUTTON_HEIGHT = 52;
const MARK_SIZE = 22;

/** Four buttons share the width and have a fixed height, so their text grows only this far. */
const MAX_FONT_SCALE = 1.15;

/** Before the score, the strokes received. After it, the golfer's own green in regulation. */
function describeDetail(hole: ScorecardHole, isViewer: boolean): string | null {
  const { gross, strokesReceived, isGreenInRegulation } = hole;
  if (gross !== null) {
    if (!isViewer || isGreenInRegulation === null) return null;
    return `GIR: ${isGreenInRegulation ? 'yes' : 'no'}`;
  }
  if (strokesReceived === 0) return null;
  const verb = strokesReceived > 0 ? 'get' : 'give';
  return `${verb}${isViewer ? '' : 's'} ${Math.abs(strokesReceived)}`;
}

interface TurnButtonProps {
  player: GroupPlayer;
  name: string;
  holeNumber: number;
  isViewer: boolean;
  isSelected: boolean;
  /** Absent for a player whose score is entered on another phone. */
  onPress?: () => void;
}

/** One player's score on a hole of their card. */
export function TurnButton({
  player,
  name,
  holeNumber,
  isViewer,
  isSelected,
  onPress,
}: TurnButtonProps): ReactElement {
  const styles = useStyles();
  const hole = getCardHole(calculateScorecard(player).holes, holeNumber);
  const { gross, par, isPickedUp } = hole;
  const detail = player.status === 'invited' ? 'invited' : describeDetail(hole, isViewer);
  const spokenLabel = [name, describeHoleScore(hole), detail].filter(Boolean).join(', ');

  const content = (
    <>
      <Text
        variant="captionStrong"
        color={isSelected ? 'onPrimaryContainer' : 'onSurface'}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {name}
      </Text>
      <Row gap="xs" style={styles.score}>
        {gross !== null && (
          <ScoreMark strokes={gross} par={par} isPickedUp={isPickedUp} size={MARK_SIZE} />
        )}
        {(gross === null || detail !== null) && (
          <Text variant="micro" color="onSurfaceVariant" maxFontSizeMultiplier={1}>
            {detail ?? BLANK}
          </Text>
        )}
      </Row>
    </>
  );

  return onPress ? (
    <Touchable
      role="radio"
      aria-label={spokenLabel}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles.editableButton,
        isViewer && styles.viewerButton,
        isSelected && styles.selectedButton,
      ]}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={spokenLabel} style={styles.button}>
      {content}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    flex: 1,
    minHeight: TURN_BUTTON_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xxs,
    borderRadius: radii.key,
  },
  editableButton: { borderWidth: 1, borderColor: colors.outlineVariant },
  // Leaves room for the GIR result beside the score.
  viewerButton: { flex: 1.25 },
  selectedButton: {
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.primaryContainer,
  },
  score: { height: MARK_SIZE },
}));
