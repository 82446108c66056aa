import type { ReactElement } from 'react';

import { IconTile, ListRow, RowGroup, SectionHeader } from '@/components/common';
import { useAppNavigation } from '@/hooks/useAppNavigation';

import { FEATURE_TEXTS } from './features';
import { LatestOutlook } from './outlook/LatestOutlook';
import { PremiumLock } from './PremiumLock';

const ANALYSES = [
  { feature: 'courseIntel', route: 'CourseIntel' },
  { feature: 'shotQuality', route: 'ShotQuality' },
  { feature: 'puttingByDistance', route: 'PuttingByDistance' },
] as const;

/** The premium part of Stats: the outlook and a link to each other analysis, or their locks. */
export function PremiumSections(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <>
      <SectionHeader title="Premium analysis" />
      <LatestOutlook />
      {ANALYSES.map(({ feature, route }) => {
        const { icon, title, summary } = FEATURE_TEXTS[feature];
        return (
          <PremiumLock key={feature} feature={feature}>
            <RowGroup>
              <ListRow
                title={title}
                subtitle={summary}
                leading={<IconTile icon={icon} />}
                onPress={() => navigation.navigate(route)}
              />
            </RowGroup>
          </PremiumLock>
        );
      })}
    </>
  );
}
