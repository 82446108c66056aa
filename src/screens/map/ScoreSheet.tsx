import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import {
  findPlayerToScore,
  getCardHole,
  getHoleScore,
  isHoleComplete,
  type Round,
} from '@tap-in/golf-rules';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { TURN_STRIP_HEIGHT } from '@/components/group/TurnStrip';
import { useGuests } from '@/components/group/useGroupPlayers';
import { useEntryLevel } from '@/components/scorecard/entry/useEntryLevel';
import { useKeyHeight } from '@/components/scorecard/keypad/EntryKey';
import { ScoreEntry } from '@/components/scorecard/ScoreEntry';
import { useBottomInset } from '@/hooks/useBottomInset';
import { createThemedStyles, radii, sizes, spacing } from '@/theme';

const HANDLE_HEIGHT = 12;
/** The height of the text in a score key, which grows with the system's text size up to 130%. */
const KEY_TEXT_HEIGHT = 48;

/** Collapsed, it shows the score keys. It opens by itself while the hole waits for its putts. */
export function ScoreSheet({ round }: { round: Round }): ReactElement {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const { fontScale } = useWindowDimensions();
  const keyHeight = Math.max(useKeyHeight('score'), KEY_TEXT_HEIGHT * Math.min(fontScale, 1.3));
  const statusHeight = round.setup.groupId ? TURN_STRIP_HEIGHT : sizes.touchTarget;
  const collapsedHeight = HANDLE_HEIGHT + statusHeight + keyHeight + bottomInset;
  const entryLevel = useEntryLevel(round.setup.isTrackingPuttsAndFairways);
  const { number, par } = getCardHole(round.setup.card, round.progress.currentHole);
  const holeScore = getHoleScore(round, number);
  const guests = useGuests(round);
  // Opening between two players' turns would move the score keys under the golfer's thumb.
  const isAwaitingDetails =
    !findPlayerToScore([round, ...guests], number) && !isHoleComplete(holeScore, par, entryLevel);

  return (
    <>
      <View style={{ height: collapsedHeight - radii.sheet }} />
      <BottomSheet
        index={isAwaitingDetails ? 1 : 0}
        snapPoints={[collapsedHeight]}
        animateOnMount={false}
        // By default the sheet is one adjustable element, which hides its keys from screen readers.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
      >
        <BottomSheetView style={styles.content}>
          <ScoreEntry round={round} />
          <View style={{ height: bottomInset }} />
        </BottomSheetView>
      </BottomSheet>
      <View style={[styles.insetCover, { height: bottomInset }]} />
    </>
  );
}

function SheetBackground(): ReactElement {
  return <View style={useStyles().background} />;
}

function SheetHandle(): ReactElement {
  return <View style={useStyles().handle} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  background: {
    position: 'absolute',
    inset: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    width: 36,
    height: spacing.xs,
    marginTop: HANDLE_HEIGHT - spacing.xs,
    alignSelf: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
  content: { paddingHorizontal: spacing.lg },
  // Hides the next row of keys, which would otherwise show under the home indicator.
  insetCover: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    backgroundColor: colors.surface,
  },
}));
