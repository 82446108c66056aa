import { getCardHole, getHoleScore, type Round } from '@tap-in/golf-rules';
import type { ReactElement } from 'react';

import { ActionSheet, Button, Sheet } from '@/components/common';
import { DeleteRoundSheet } from '@/components/rounds/DeleteRoundSheet';
import { formatSetupDetails } from '@/components/rounds/roundLabels';
import { RoundTeeSheet } from '@/components/rounds/RoundTeeSheet';
import { FinishRoundSheet } from '@/components/scorecard/FinishRoundSheet';
import { ParKeys } from '@/components/scorecard/keypad/ParKeys';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppDispatch } from '@/store/hooks';
import { saveRoundForLater, setHolePar } from '@/store/rounds/roundActions';

import { HoleNoteField } from '../HoleNoteField';
import { ScoringOptionsSheet } from './ScoringOptionsSheet';

export type RoundMenuPage = 'actions' | 'note' | 'par' | 'tee' | 'options' | 'finish' | 'discard';

interface RoundMenuProps {
  round: Round;
  page: RoundMenuPage;
  /** `null` closes the menu. */
  onPageChange: (page: RoundMenuPage | null) => void;
}

function RoundActionSheet({
  round,
  onPageChange,
  onSaveForLater,
}: Omit<RoundMenuProps, 'page'> & { onSaveForLater: () => void }): ReactElement {
  const navigation = useAppNavigation();
  const { currentHole } = round.progress;
  return (
    <ActionSheet
      title={round.setup.courseName}
      subtitle={formatSetupDetails(round.setup)}
      onClose={() => onPageChange(null)}
      actions={[
        {
          label: `Note for hole ${currentHole}`,
          description: getHoleScore(round, currentHole).note,
          icon: 'pencil-outline',
          onPress: () => onPageChange('note'),
        },
        {
          label: 'My scorecard',
          icon: 'grid',
          isHidden: round.setup.groupId === null,
          onPress: () => navigation.navigate('Scorecard', { roundId: round.id }),
        },
        { label: 'Change par', icon: 'flag-outline', onPress: () => onPageChange('par') },
        { label: 'Change tees', icon: 'golf-tee', onPress: () => onPageChange('tee') },
        { label: 'Scoring options', icon: 'tune-variant', onPress: () => onPageChange('options') },
        { label: 'Save for later', icon: 'pause-circle-outline', onPress: onSaveForLater },
        { label: 'Finish round', icon: 'flag-checkered', onPress: () => onPageChange('finish') },
        {
          label: 'Discard round',
          icon: 'trash-can-outline',
          isDestructive: true,
          onPress: () => onPageChange('discard'),
        },
      ]}
    />
  );
}

/** The menu of Hole play and the sheets that it leads to. */
export function RoundMenu({ round, page, onPageChange }: RoundMenuProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { currentHole } = round.progress;

  function closeMenu(): void {
    onPageChange(null);
  }

  function openPlayTab(): void {
    navigation.popTo('Tabs', { screen: 'Play' });
  }

  function saveForLater(): void {
    openPlayTab();
    void dispatch(saveRoundForLater(round.id));
  }

  switch (page) {
    case 'actions':
      return (
        <RoundActionSheet round={round} onPageChange={onPageChange} onSaveForLater={saveForLater} />
      );
    case 'note':
      return (
        <Sheet
          title={`Note for hole ${currentHole}`}
          onClose={closeMenu}
          footer={<Button label="Done" onPress={closeMenu} />}
        >
          <HoleNoteField key={currentHole} round={round} holeNumber={currentHole} autoFocus />
        </Sheet>
      );
    case 'par':
      return (
        <Sheet
          title={`Par of hole ${currentHole}`}
          subtitle="We'll remember it for your next round here."
          onClose={closeMenu}
        >
          <ParKeys
            par={getCardHole(round.setup.card, currentHole).par}
            onChange={(par) => {
              closeMenu();
              void dispatch(setHolePar(round, currentHole, par));
            }}
          />
        </Sheet>
      );
    case 'tee':
      return <RoundTeeSheet round={round} onClose={closeMenu} />;
    case 'options':
      return <ScoringOptionsSheet round={round} onClose={closeMenu} />;
    case 'finish':
      return <FinishRoundSheet round={round} onClose={closeMenu} />;
    case 'discard':
      return (
        <DeleteRoundSheet
          roundId={round.id}
          stage="open"
          onBeforeDelete={openPlayTab}
          onClose={closeMenu}
        />
      );
  }
}
