import { StackActions } from '@react-navigation/native';
import { DAY_MS } from '@tap-in/golf-rules';
import { useState, type ReactElement } from 'react';

import { ErrorNotice, ListRow, RowGroup, SectionHeader, SwitchRow } from '@/components/common';
import { navigationRef } from '@/navigation/NavigationRoot';

import type { FakeBilling } from '../services/FakeBilling';

const EXPIRY_CHOICES = [
  { title: 'Expire tomorrow', subtitle: 'A trial shows its reminder on Play', delayMs: DAY_MS },
  { title: 'Expire in 10 seconds', subtitle: 'Locks without a restart', delayMs: 10_000 },
  { title: 'Expire now', delayMs: 0 },
];

interface BillingSectionProps {
  billing: FakeBilling;
  onChanged: () => void;
}

export function BillingSection({ billing, onChanged }: BillingSectionProps): ReactElement {
  const [isFailing, setIsFailing] = useState(billing.isFailing);
  const [canPurchase, setCanPurchase] = useState(billing.canPurchase);
  const [error, setError] = useState<unknown>(null);

  /** The Subscription screen calls `getStatus` when it mounts, which delivers the change. */
  function openSubscription(): void {
    navigationRef.dispatch(StackActions.push('Subscription'));
    onChanged();
  }

  return (
    <>
      <SectionHeader title="Billing" />
      <ErrorNotice error={error} />
      <RowGroup>
        {EXPIRY_CHOICES.map(({ delayMs, ...rowProps }) => (
          <ListRow
            key={delayMs}
            {...rowProps}
            onPress={() => billing.forceExpiry(delayMs).then(openSubscription, setError)}
          />
        ))}
        <ListRow
          title="Reset to free"
          subtitle="The trial is available again"
          onPress={() => billing.resetEntitlement().then(openSubscription, setError)}
        />
        <SwitchRow
          title="Sell subscriptions"
          subtitle="Off matches production, which has no store"
          isOn={canPurchase}
          onChange={(isOn) => {
            billing.setCanPurchase(isOn);
            setCanPurchase(isOn);
          }}
        />
        <SwitchRow
          title="Fail billing calls"
          isOn={isFailing}
          onChange={(isOn) => {
            billing.setFailing(isOn);
            setIsFailing(isOn);
          }}
        />
      </RowGroup>
    </>
  );
}
