import { findAdjacentHole, getCardHole, type Round } from '@tap-in/golf-rules';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton, ScreenFrame } from '@/components/common';
import { HoleHeader } from '@/components/map/HoleHeader';
import { RoundLoader } from '@/components/rounds/RoundLoader';
import { ScoreEntry } from '@/components/scorecard/ScoreEntry';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useBottomInset } from '@/hooks/useBottomInset';
import type { ScreenProps } from '@/navigation/routes';
import { selectPreferences } from '@/store/account/preferencesSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { setCurrentHole } from '@/store/rounds/roundActions';
import { createThemedStyles, radii, spacing } from '@/theme';

import { HoleSwipeArea } from './play/HoleSwipeArea';
import { PlayMap } from './play/PlayMap';
import { RoundMenu, type RoundMenuPage } from './play/RoundMenu';
import { ScreenWakeLock } from './play/ScreenWakeLock';
import { useSummaryRedirect } from './play/useSummaryRedirect';

function HolePlay({ round }: { round: Round }): ReactElement {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const bottomInset = useBottomInset();
  const { isKeepingScreenAwake } = useAppSelector(selectPreferences);
  const [menuPage, setMenuPage] = useState<RoundMenuPage | null>(null);
  const hole = getCardHole(round.setup.card, round.progress.currentHole);
  useSummaryRedirect(round);

  function changeHole(offset: 1 | -1): void {
    void dispatch(setCurrentHole(round.id, findAdjacentHole(round.setup, hole.number, offset)));
  }

  return (
    <ScreenFrame hasDarkTop>
      <HoleHeader
        holeNumber={hole.number}
        par={hole.par}
        yards={hole.yards}
        strokeIndex={hole.strokeIndex}
        onPrevious={() => changeHole(-1)}
        onNext={() => changeHole(1)}
        leading={
          <IconButton
            icon="chevron-down"
            label="Minimize round"
            isOverlay
            onPress={() => navigation.popTo('Tabs')}
          />
        }
        trailing={
          <IconButton
            icon="dots-vertical"
            label="Round menu"
            isOverlay
            onPress={() => setMenuPage('actions')}
          />
        }
      />
      <HoleSwipeArea onSwipe={changeHole}>
        <PlayMap round={round} />
        <View style={[styles.panel, { paddingBottom: bottomInset }]}>
          <ScoreEntry round={round} isPaused={menuPage !== null} />
        </View>
      </HoleSwipeArea>
      {menuPage && <RoundMenu round={round} page={menuPage} onPageChange={setMenuPage} />}
      {isKeepingScreenAwake && <ScreenWakeLock />}
    </ScreenFrame>
  );
}

export function HolePlayScreen({ route }: ScreenProps<'HolePlay'>): ReactElement {
  return (
    <RoundLoader roundId={route.params.roundId}>
      {(round) => <HolePlay key={round.id} round={round} />}
    </RoundLoader>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    marginTop: -radii.sheet,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xxs,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
}));
