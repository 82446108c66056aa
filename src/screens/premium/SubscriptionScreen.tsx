import type { ReactElement } from 'react';

import {
  Badge,
  Card,
  Column,
  DetailLayout,
  Icon,
  ListRow,
  RowGroup,
  SectionHeader,
  Text,
} from '@/components/common';
import { FEATURE_TEXTS, PREMIUM_FEATURES } from '@/components/premium/features';
import { BillingPanel } from '@/components/premium/paywall/BillingPanel';
import { describePremiumStatus } from '@/components/premium/statusText';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { usePremium } from '@/hooks/usePremium';
import { useAppDispatch } from '@/store/hooks';
import { refreshEntitlement } from '@/store/premium/billingThunks';

function PlanCard(): ReactElement {
  const status = usePremium();
  const { title, message } = describePremiumStatus(status, useCurrentTime());

  return (
    <Card variant="brand">
      <Column gap="sm" align="flex-start">
        {status.isPremium ? (
          <Badge label="Premium" icon="crown" tone="gold" />
        ) : (
          <Badge label="Free" tone="onBrand" />
        )}
        <Text role="heading" variant="title" color="onBrand">
          {title}
        </Text>
        <Text color="onBrandVariant">{message}</Text>
      </Column>
    </Card>
  );
}

export function SubscriptionScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const { isPremium } = usePremium();
  const accessIcon = isPremium ? (
    <Icon name="check" color="primary" label="Included" />
  ) : (
    <Icon name="lock" size={18} color="onGoldContainer" label="Locked" />
  );

  return (
    <DetailLayout
      title="Subscription"
      footer={<BillingPanel />}
      onRefresh={() => dispatch(refreshEntitlement())}
    >
      <PlanCard />
      <SectionHeader title={isPremium ? 'Included' : 'Premium adds'} />
      <RowGroup>
        {PREMIUM_FEATURES.map((feature) => {
          const { icon, title, summary } = FEATURE_TEXTS[feature];
          return (
            <ListRow
              key={feature}
              icon={icon}
              title={title}
              subtitle={summary}
              trailing={accessIcon}
            />
          );
        })}
      </RowGroup>
    </DetailLayout>
  );
}
