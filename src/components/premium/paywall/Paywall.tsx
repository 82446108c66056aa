import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Badge, Column, HeroLayout, IconTile, Notice, Row, Text } from '@/components/common';
import { CourseArtwork } from '@/components/map/CourseArtwork';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { usePremium } from '@/hooks/usePremium';
import type { PremiumFeature } from '@/navigation/routes';
import { useSearchCoursesQuery } from '@/store/courses/courseQueries';

import { BillingPanel } from './BillingPanel';
import { FEATURE_TEXTS, PREMIUM_FEATURES } from '../features';
import { describePremiumStatus } from '../statusText';

const ARTWORK_HOLE = { courseName: 'Pebble Beach Golf Links', number: 7 };

function PaywallArtwork(): ReactElement | null {
  const { data: courses } = useSearchCoursesQuery({ query: ARTWORK_HOLE.courseName, limit: 1 });
  if (!courses) return null;
  return (
    <CourseArtwork
      variant="backdrop"
      courseId={courses[0]?.id ?? ''}
      holeNumber={ARTWORK_HOLE.number}
    />
  );
}

function FeatureRow({
  feature,
  isLeading,
}: {
  feature: PremiumFeature;
  isLeading?: boolean;
}): ReactElement {
  const { icon, title, summary } = FEATURE_TEXTS[feature];
  return (
    <Row role="listitem" accessible gap="md">
      <IconTile icon={icon} tone={isLeading ? 'gold' : 'primary'} />
      <Column flex={1}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" color="onSurfaceVariant">
          {summary}
        </Text>
      </Column>
    </Row>
  );
}

interface PaywallProps {
  /** The feature that the golfer asked for. It sets the headline and is listed first. */
  feature?: PremiumFeature;
  /** Omitted by a screen that shows the paywall in place of its content until it is unlocked. */
  onContinue?: () => void;
}

export function Paywall({ feature, onContinue }: PaywallProps): ReactElement {
  const status = usePremium();
  const now = useCurrentTime();

  const statusNotice = status.stage !== 'trialAvailable' && (
    <Notice
      icon={status.isPremium ? 'crown' : 'shield-check-outline'}
      {...describePremiumStatus(status, now)}
    />
  );

  return (
    <HeroLayout
      variant="modal"
      artwork={<PaywallArtwork />}
      hero={
        <Column gap="sm" align="flex-start">
          <Badge label="Premium" icon="crown" tone="gold" />
          <Text role="heading" variant="titleLarge" color="onBrand" style={styles.headline}>
            {FEATURE_TEXTS[feature ?? 'courseIntel'].headline}
          </Text>
        </Column>
      }
      footer={<BillingPanel status={statusNotice} onContinue={onContinue} />}
    >
      <Column role="list" gap="sm">
        {feature && <FeatureRow feature={feature} isLeading />}
        {PREMIUM_FEATURES.filter((other) => other !== feature).map((other) => (
          <FeatureRow key={other} feature={other} />
        ))}
      </Column>
    </HeroLayout>
  );
}

const styles = StyleSheet.create({
  headline: { maxWidth: 204 },
});
