import type { ReactElement } from 'react';

import { SwitchRow } from '@/components/common';

interface PrivateAccountRowProps {
  isPrivate: boolean;
  isDisabled?: boolean;
  onChange: (isPrivate: boolean) => void;
}

export function PrivateAccountRow({
  isPrivate,
  ...switchProps
}: PrivateAccountRowProps): ReactElement {
  return (
    <SwitchRow
      icon={isPrivate ? 'lock-outline' : 'lock-open-variant-outline'}
      title="Private account"
      subtitle={
        isPrivate
          ? 'Only followers you approve see your profile and rounds.'
          : 'Off: anyone can follow you and see the public rounds you post.'
      }
      isOn={isPrivate}
      {...switchProps}
    />
  );
}
