import type { ReactElement } from 'react';

import { ConfirmSheet } from '@/components/common';
import { useAppDispatch } from '@/store/hooks';
import { deleteRound } from '@/store/rounds/roundActions';
import { showSnackbar } from '@/store/snackbarSlice';

const TEXTS = {
  open: {
    title: 'Discard this round?',
    message: "Its scores, shots and notes will be deleted. This can't be undone.",
    confirmLabel: 'Discard round',
    confirmation: 'Round discarded.',
  },
  finished: {
    title: 'Delete this round?',
    message:
      "It will be removed from your index, stats, feeds and leaderboards. This can't be undone.",
    confirmLabel: 'Delete round',
    confirmation: 'Round deleted.',
  },
};

interface DeleteRoundSheetProps {
  roundId: string;
  stage: keyof typeof TEXTS;
  /** Leaves a screen that shows the round. */
  onBeforeDelete?: () => void;
  onClose: () => void;
}

export function DeleteRoundSheet({
  roundId,
  stage,
  onBeforeDelete,
  onClose,
}: DeleteRoundSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const { confirmation, ...texts } = TEXTS[stage];

  async function handleConfirm(): Promise<void> {
    onBeforeDelete?.();
    if (await dispatch(deleteRound(roundId))) dispatch(showSnackbar(confirmation));
  }

  return (
    <ConfirmSheet
      {...texts}
      cancelLabel="Keep it"
      isDestructive
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
}
