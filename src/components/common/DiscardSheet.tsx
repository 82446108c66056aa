import type { ReactElement } from 'react';

import { ConfirmSheet } from './ConfirmSheet';

interface DiscardSheetProps {
  onDiscard: () => void;
  onClose: () => void;
}

export function DiscardSheet({ onDiscard, onClose }: DiscardSheetProps): ReactElement {
  return (
    <ConfirmSheet
      title="Leave without saving?"
      message="What you entered here hasn't been saved yet."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}
