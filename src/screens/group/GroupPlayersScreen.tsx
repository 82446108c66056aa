import { extractTeeSnapshot, type Round } from '@tap-in/golf-rules';
import { useState, type ReactElement } from 'react';

import { ConfirmButton, DetailLayout, Notice, RowGroup } from '@/components/common';
import { useGroupPlayers, useOwnedGroup } from '@/components/group/useGroupPlayers';
import type { ScreenProps } from '@/navigation/routes';
import { savePlayer } from '@/store/groups/ownerActions';
import { useAppDispatch } from '@/store/hooks';
import { isRoundOpen } from '@/store/rounds/roundsSlice';

import { GroupRoundLoader, type GroupRoundProps } from './GroupRoundLoader';
import { AddPlayerButtons } from './players/AddPlayerButtons';
import { convertToPlayerInput, getStatusLabel } from './players/playerDetails';
import { PlayerMenu } from './players/PlayerMenu';
import { PlayerRow } from './players/PlayerRow';
import { useCourseLayout } from './useCourseLayout';
import { useGroupExit } from './useGroupExit';

function LeaveGroupButton({ round }: { round: Round }): ReactElement {
  const exitGroup = useGroupExit(round);
  return (
    <ConfirmButton
      label="Leave group"
      variant="dangerText"
      confirmation={{
        title: 'Leave this group?',
        message:
          "You keep your round and all of its scores. You come off the group's card and won't see it again.",
        confirmLabel: 'Leave',
        cancelLabel: 'Stay',
        isDestructive: true,
      }}
      onPress={exitGroup}
    />
  );
}

function GroupPlayers({ round, groupId }: GroupRoundProps): ReactElement {
  const dispatch = useAppDispatch();
  const players = useGroupPlayers(round);
  const isOwner = Boolean(useOwnedGroup(round));
  const layout = useCourseLayout(round.setup);
  const [selectedSlot, setSelectedSlot] = useState<number | null>(null);
  const [viewer, ...otherPlayers] = players;
  const selectedPlayer = otherPlayers.find(({ slot }) => slot === selectedSlot);

  return (
    <DetailLayout
      title="Players"
      subtitle={round.setup.courseName}
      footer={!isOwner && <LeaveGroupButton round={round} />}
    >
      <RowGroup>
        <PlayerRow player={convertToPlayerInput(viewer)} label="You" />
        {otherPlayers.map((player) => (
          <PlayerRow
            key={player.slot}
            player={convertToPlayerInput(player)}
            label={getStatusLabel(player)}
            onPress={isOwner ? () => setSelectedSlot(player.slot) : undefined}
          />
        ))}
      </RowGroup>
      {isOwner && isRoundOpen(round) && (
        <AddPlayerButtons
          players={players}
          layout={layout}
          defaultTee={extractTeeSnapshot(round.setup)}
          onAdd={(player) => void dispatch(savePlayer(groupId, player))}
        />
      )}
      <Notice
        icon="lock-outline"
        tone="neutral"
        title="Only these players see the card"
        message="Everyone with an account finishes and posts their own round. Shots and notes stay private."
      />
      {selectedPlayer && (
        <PlayerMenu
          groupId={groupId}
          player={selectedPlayer}
          layout={layout}
          onClose={() => setSelectedSlot(null)}
        />
      )}
    </DetailLayout>
  );
}

export function GroupPlayersScreen({ route }: ScreenProps<'GroupPlayers'>): ReactElement {
  return (
    <GroupRoundLoader roundId={route.params.roundId}>
      {(props) => <GroupPlayers {...props} />}
    </GroupRoundLoader>
  );
}
