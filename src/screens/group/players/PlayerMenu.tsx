import { isCompeting, type GroupPlayer } from '@tap-in/golf-rules';
import { useState, type ReactElement } from 'react';

import { Column, ConfirmSheet, ListRow, Sheet } from '@/components/common';
import { removePlayer, replaceWithGuest, savePlayer } from '@/store/groups/ownerActions';
import { useAppDispatch } from '@/store/hooks';
import { getFirstName } from '@/utils/formatText';

import type { CourseLayout } from '../useCourseLayout';
import { convertToPlayerInput, getStatusLabel } from './playerDetails';
import { PlayerSheet } from './PlayerSheet';

interface PlayerMenuProps {
  groupId: string;
  player: GroupPlayer;
  layout: CourseLayout | null;
  onClose: () => void;
}

/** What the owner can do with another player: edit a guest, make a golfer a guest, or remove either. */
export function PlayerMenu({ groupId, player, layout, onClose }: PlayerMenuProps): ReactElement {
  const dispatch = useAppDispatch();
  const [page, setPage] = useState<'main' | 'convert' | 'remove'>('main');
  const input = convertToPlayerInput(player);
  const isGuest = player.userId === null;

  if (page === 'remove') {
    return (
      <ConfirmSheet
        title={`Remove ${player.name}?`}
        message={
          isGuest
            ? "Their scores will be deleted. This can't be undone."
            : "They won't see this group's card. Any round they've started stays theirs."
        }
        confirmLabel="Remove"
        isDestructive
        onConfirm={() => void dispatch(removePlayer(groupId, player))}
        onClose={onClose}
      />
    );
  }

  if (isGuest) {
    return (
      <PlayerSheet
        player={input}
        layout={layout}
        onSave={(guest) => void dispatch(savePlayer(groupId, guest))}
        onRemove={() => setPage('remove')}
        onClose={onClose}
      />
    );
  }

  // A golfer who accepts while the form is open returns the owner to the main page.
  const isConvertible = !isCompeting(player);
  if (page === 'convert' && isConvertible) {
    return (
      <PlayerSheet
        player={{ ...input, userId: null, name: getFirstName(player.name) }}
        layout={layout}
        onSave={(guest) => void dispatch(replaceWithGuest(groupId, player, guest))}
        onClose={onClose}
      />
    );
  }

  return (
    <Sheet title={player.name} subtitle={getStatusLabel(player)} onClose={onClose}>
      <Column>
        {isConvertible && (
          <ListRow
            icon="account-edit-outline"
            title="Score as a guest"
            subtitle="You keep their score. It won't count for their index."
            onPress={() => setPage('convert')}
          />
        )}
        <ListRow
          icon="account-remove-outline"
          title="Remove from group"
          titleColor="error"
          onPress={() => setPage('remove')}
        />
      </Column>
    </Sheet>
  );
}
