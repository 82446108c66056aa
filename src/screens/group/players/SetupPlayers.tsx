import { buildTeeSnapshot, calculateRoundCourseHandicap, LIMITS } from '@tap-in/golf-rules';
import { useState, type ReactElement } from 'react';

import { Column, Row, RowGroup, Text } from '@/components/common';
import { selectAccount } from '@/store/account/accountSlice';
import type { RoundChoices } from '@/store/courses/startRoundToday';
import type { PlayerInput } from '@/store/groups/ownerActions';
import { useAppSelector } from '@/store/hooks';
import { selectHandicapIndex } from '@/store/rounds/roundSelectors';

import { AddPlayerButtons } from './AddPlayerButtons';
import { PlayerRow } from './PlayerRow';
import { PlayerSheet } from './PlayerSheet';

interface SetupPlayersProps {
  /** The owner's. */
  choices: RoundChoices;
  /** Everyone but the owner. */
  players: PlayerInput[];
  onSave: (player: PlayerInput) => void;
  onRemove: (slot: number) => void;
}

/** The players of a group that has not teed off yet. */
export function SetupPlayers({
  choices,
  players,
  onSave,
  onRemove,
}: SetupPlayersProps): ReactElement {
  const { displayName } = useAppSelector(selectAccount);
  const handicapIndex = useAppSelector(selectHandicapIndex);
  const [editedPlayer, setEditedPlayer] = useState<PlayerInput | null>(null);
  const tee = buildTeeSnapshot(choices);
  const { manualCourseHandicap = null } = choices;
  const courseHandicap = calculateRoundCourseHandicap({
    ...tee,
    handicapIndex,
    manualCourseHandicap,
  });

  return (
    <Column gap="sm">
      <Row justify="space-between">
        <Text variant="bodyStrong">Players</Text>
        <Text variant="caption" color="onSurfaceVariant">
          {players.length + 1} of {LIMITS.groupPlayerCount.max}
        </Text>
      </Row>
      <RowGroup>
        <PlayerRow player={{ name: displayName, courseHandicap, tee }} label="You" />
        {players.map((player) => (
          <PlayerRow
            key={player.slot}
            player={player}
            label={player.userId === null ? 'Guest' : 'To invite'}
            onPress={() => setEditedPlayer(player)}
          />
        ))}
      </RowGroup>
      <AddPlayerButtons players={players} layout={choices} defaultTee={tee} onAdd={onSave} />
      {editedPlayer && (
        <PlayerSheet
          player={editedPlayer}
          layout={choices}
          onSave={onSave}
          onRemove={() => {
            setEditedPlayer(null);
            onRemove(editedPlayer.slot);
          }}
          onClose={() => setEditedPlayer(null)}
        />
      )}
    </Column>
  );
}
