import type { ReactElement, ReactNode } from 'react';

import { Badge, Button, EmptyState, Icon, ListRow, RowGroup } from '@/components/common';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePremium } from '@/hooks/usePremium';
import type { PremiumFeature } from '@/navigation/routes';

import { FEATURE_TEXTS } from './features';

interface PremiumLockProps {
  feature: PremiumFeature;
  /** A `row` sits among other cards. A `page` is the whole content of a screen. */
  variant?: 'row' | 'page';
  /** Replaces the feature's title and summary. */
  text?: { title: string; summary: string };
  children?: ReactNode;
}

/** Renders `children` for a premium golfer. For a free one it mounts only a lock that opens the paywall. */
export function PremiumLock({
  feature,
  variant = 'row',
  text,
  children,
}: PremiumLockProps): ReactElement {
  const navigation = useAppNavigation();
  const { isPremium, stage } = usePremium();
  if (isPremium) return <>{children}</>;

  const { title, summary } = text ?? FEATURE_TEXTS[feature];
  const isTrialAvailable = stage === 'trialAvailable';
  const openPaywall = (): void => navigation.navigate('Paywall', { feature });

  if (variant === 'page') {
    return (
      <EmptyState
        title={FEATURE_TEXTS[feature].headline}
        message={`${summary}, from your own rounds. It's part of Premium.`}
      >
        <Button
          label={isTrialAvailable ? 'Try Premium free' : 'See Premium'}
          icon="lock"
          variant="gold"
          onPress={openPaywall}
        />
      </EmptyState>
    );
  }

  return (
    <RowGroup>
      <ListRow
        title={title}
        subtitle={summary}
        leading={<Icon name="lock" color="onGoldContainer" label="Locked" />}
        trailing={<Badge label={isTrialAvailable ? 'Try free' : 'Upgrade'} tone="gold" />}
        onPress={openPaywall}
      />
    </RowGroup>
  );
}
