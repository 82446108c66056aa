import { DAY_MS, TRIAL_DAY_COUNT } from '@tap-in/golf-rules';
import type { ReactElement, ReactNode } from 'react';

import { Button, Column, Text } from '@/components/common';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { usePremium } from '@/hooks/usePremium';
import { useServices } from '@/hooks/useServices';
import { useAppSelector } from '@/store/hooks';
import type { BillingOperation } from '@/store/premium/billingThunks';
import { selectIsOnline } from '@/store/sync/connectivity';
import { formatShortDate } from '@/utils/formatDates';

import { BillingNotice } from './BillingNotice';
import { useBillingActions, type BillingActions } from './useBillingActions';
import { Footnote } from '../Footnote';

function Offer({ pendingOperation, runOperation }: BillingActions): ReactElement {
  const { canPurchase } = useServices().billingService;
  const isTrialAvailable = usePremium().stage === 'trialAvailable';
  const isOnline = useAppSelector(selectIsOnline);
  const trialEndDate = formatShortDate(useCurrentTime() + TRIAL_DAY_COUNT * DAY_MS);

  function renderButton(operation: BillingOperation, label: string): ReactElement {
    return (
      <Button
        label={label}
        variant={operation === 'restore' ? 'text' : 'filled'}
        isLoading={pendingOperation === operation}
        isDisabled={!isOnline}
        onPress={() => runOperation(operation)}
      />
    );
  }

  return (
    <Column>
      {isTrialAvailable && (
        <Column gap="sm">
          {renderButton('startTrial', `Start ${TRIAL_DAY_COUNT}-day free trial`)}
          <Footnote align="center">Ends {trialEndDate}. No payment needed.</Footnote>
        </Column>
      )}
      {!isTrialAvailable && canPurchase && renderButton('purchase', 'Subscribe to Premium')}
      {!isTrialAvailable && !canPurchase && (
        <Text variant="bodyStrong" align="center">
          {"Subscriptions aren't on sale yet."}
        </Text>
      )}
      {renderButton('restore', 'Restore')}
    </Column>
  );
}

interface BillingPanelProps {
  /** Shown above the buttons until there is a result or a failure. */
  status?: ReactNode;
  /** Runs after a trial starts or a purchase succeeds, and from a premium golfer's Continue button. */
  onContinue?: () => void;
}

/** The trial, purchase and restore buttons that apply to the golfer, with their results. */
export function BillingPanel({ status, onContinue }: BillingPanelProps): ReactElement {
  const { isPremium } = usePremium();
  const actions = useBillingActions(onContinue);

  return (
    <Column gap="md">
      <Column aria-live="polite">
        <BillingNotice
          actions={actions}
          fallback={
            status || (
              <Footnote align="center">Scoring, GPS, maps and friends are always free.</Footnote>
            )
          }
        />
      </Column>
      {!isPremium && <Offer {...actions} />}
      {isPremium && onContinue && <Button label="Continue" onPress={onContinue} />}
    </Column>
  );
}
