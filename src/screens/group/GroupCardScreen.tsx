import { findGroupHoleToScore, isGroupFinished, type ScoreBasis } from '@tap-in/golf-rules';
import { useState, type ReactElement } from 'react';

import { DetailLayout, IconButton, SegmentedControl, type Choice } from '@/components/common';
import { useGroupPlayers, useGuests } from '@/components/group/useGroupPlayers';
import { NextStepButton } from '@/components/scorecard/NextStepButton';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { ScreenProps } from '@/navigation/routes';
import { isRoundOpen } from '@/store/rounds/roundsSlice';

import { GroupGrid } from './card/GroupGrid';
import { GroupHoleSheet } from './card/GroupHoleSheet';
import { GroupLeaderboard } from './card/GroupLeaderboard';
import { LiveStatus } from './card/LiveStatus';
import { GroupRoundLoader, type GroupRoundProps } from './GroupRoundLoader';

type CardTab = 'card' | ScoreBasis;

const TAB_CHOICES: Choice<CardTab>[] = [
  { value: 'card', label: 'Card' },
  { value: 'gross', label: 'Gross' },
  { value: 'net', label: 'Net' },
];

function GroupCard({ round, groupId }: GroupRoundProps): ReactElement {
  const navigation = useAppNavigation();
  const players = useGroupPlayers(round);
  const guests = useGuests(round);
  const isOpen = isRoundOpen(round);
  const [tab, setTab] = useState<CardTab>(isOpen ? 'card' : 'gross');
  const [editedHole, setEditedHole] = useState<number | null>(null);
  const nextHole = isOpen ? findGroupHoleToScore(round, guests) : null;

  return (
    <DetailLayout
      title="Group card"
      subtitle={round.setup.courseName}
      actions={
        <>
          <LiveStatus groupId={groupId} isFinished={isGroupFinished(players)} />
          <IconButton
            icon="account-multiple-outline"
            label="Players"
            onPress={() => navigation.navigate('GroupPlayers', { roundId: round.id })}
          />
        </>
      }
      footer={isOpen && <NextStepButton roundId={round.id} nextHole={nextHole} />}
    >
      <SegmentedControl label="View" choices={TAB_CHOICES} value={tab} onChange={setTab} />
      {tab === 'card' ? (
        <GroupGrid
          players={players}
          guests={guests}
          nextHole={nextHole}
          onHolePress={setEditedHole}
        />
      ) : (
        <GroupLeaderboard players={players} basis={tab} courseId={round.setup.courseId} />
      )}
      {editedHole !== null && (
        <GroupHoleSheet round={round} holeNumber={editedHole} onClose={() => setEditedHole(null)} />
      )}
    </DetailLayout>
  );
}

export function GroupCardScreen({ route }: ScreenProps<'GroupCard'>): ReactElement {
  return (
    <GroupRoundLoader roundId={route.params.roundId}>
      {(props) => <GroupCard {...props} />}
    </GroupRoundLoader>
  );
}
