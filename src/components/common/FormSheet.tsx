import { useState, type ReactElement } from 'react';

import { DiscardSheet } from './DiscardSheet';
import { Sheet, type SheetProps } from './Sheet';

interface FormSheetProps extends SheetProps {
  hasUnsavedInput: boolean;
}

/** A `Sheet` that asks before it closes with input that is not saved. */
export function FormSheet({
  hasUnsavedInput,
  onClose,
  ...sheetProps
}: FormSheetProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Sheet {...sheetProps} onClose={hasUnsavedInput ? () => setIsConfirming(true) : onClose} />
      {isConfirming && <DiscardSheet onDiscard={onClose} onClose={() => setIsConfirming(false)} />}
    </>
  );
}
