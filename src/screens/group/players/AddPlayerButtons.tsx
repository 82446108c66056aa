import { findFreeSlot, type GroupPlayer, type TeeSnapshot } from '@tap-in/golf-rules';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Row } from '@/components/common';
import type { PlayerInput } from '@/store/groups/ownerActions';

import type { CourseLayout } from '../useCourseLayout';
import { InviteGolferSheet } from './InviteGolferSheet';
import { PlayerSheet } from './PlayerSheet';

interface AddPlayerButtonsProps {
  players: Pick<GroupPlayer, 'slot' | 'userId'>[];
  layout: CourseLayout | null;
  defaultTee: TeeSnapshot;
  onAdd: (player: PlayerInput) => void;
}

/** Invites a golfer or adds a guest, until the group is full. */
export function AddPlayerButtons({
  players,
  layout,
  defaultTee,
  onAdd,
}: AddPlayerButtonsProps): ReactElement | null {
  const [openSheet, setOpenSheet] = useState<'golfer' | 'guest' | null>(null);
  const slot = findFreeSlot(players);
  if (slot === null) return null;

  const blankPlayer = { slot, userId: null, name: '', courseHandicap: null, tee: defaultTee };
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <Row gap="sm" align="stretch" isWrapping>
      <Button
        label="Invite golfer"
        icon="at"
        variant="tonal"
        isCompact
        onPress={() => setOpenSheet('golfer')}
        style={styles.button}
      />
      <Button
        label="Add guest"
        icon="account-plus-outline"
        variant="tonal"
        isCompact
        onPress={() => setOpenSheet('guest')}
        style={styles.button}
      />
      {openSheet === 'golfer' && (
        <InviteGolferSheet
          memberIds={players.map(({ userId }) => userId)}
          onSelect={({ id, displayName }) => {
            closeSheet();
            onAdd({ ...blankPlayer, userId: id, name: displayName });
          }}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'guest' && (
        <PlayerSheet player={blankPlayer} layout={layout} onSave={onAdd} onClose={closeSheet} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
