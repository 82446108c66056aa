import { useState, type ReactElement } from 'react';

import { Button, type ButtonProps } from './Button';
import { ConfirmSheet, type Confirmation } from './ConfirmSheet';

interface ConfirmButtonProps extends ButtonProps {
  confirmation: Confirmation;
}

/** A `Button` that calls `onPress` once the golfer has confirmed. */
export function ConfirmButton({
  confirmation,
  onPress,
  ...buttonProps
}: ConfirmButtonProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button {...buttonProps} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          {...confirmation}
          onConfirm={onPress}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
