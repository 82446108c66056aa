import { useState, type ReactElement } from 'react';

import { SectionHeader, SegmentedControl, type Choice } from '@/components/common';

import type { LocalIdentityProvider, SignInOutcome } from '../services/LocalIdentityProvider';

const OUTCOME_CHOICES: Choice<SignInOutcome>[] = [
  { value: 'success', label: 'Succeeds' },
  { value: 'cancel', label: 'Is canceled' },
  { value: 'failure', label: 'Fails' },
];

export function IdentitySection({ provider }: { provider: LocalIdentityProvider }): ReactElement {
  const [outcome, setOutcome] = useState(provider.getOutcome());
  return (
    <>
      <SectionHeader title="Apple and Google sign-in" />
      <SegmentedControl
        label="Outcome of the next sign-in"
        choices={OUTCOME_CHOICES}
        value={outcome}
        onChange={(newOutcome) => {
          provider.setOutcome(newOutcome);
          setOutcome(newOutcome);
        }}
      />
    </>
  );
}
