import { FREE_ARCHIVE_ROUND_COUNT } from '@tap-in/golf-rules';

import type { IconName } from '@/components/common';
import type { PremiumFeature } from '@/navigation/routes';

interface FeatureText {
  icon: IconName;
  title: string;
  summary: string;
  /** The title of the paywall that this feature opens. */
  headline: string;
}

export const FEATURE_TEXTS: Record<PremiumFeature, FeatureText> = {
  holeMemory: {
    icon: 'history',
    title: 'Hole memory',
    summary: 'Your last score, shots and notes on each tee',
    headline: 'Remember every hole',
  },
  courseIntel: {
    icon: 'map-search-outline',
    title: 'Course intel',
    summary: 'The holes that cost you most',
    headline: 'See where the strokes go',
  },
  handicapOutlook: {
    icon: 'trending-down',
    title: 'Handicap outlook',
    summary: 'The score that lowers your index',
    headline: 'Know the score to beat',
  },
  shotQuality: {
    icon: 'golf-tee',
    title: 'Shot quality',
    summary: 'Strike and distance, club by club',
    headline: 'Know every club you carry',
  },
  puttingByDistance: {
    icon: 'golf',
    title: 'Putting by distance',
    summary: 'What you hole from each length',
    headline: 'See which putts you hole',
  },
  archive: {
    icon: 'archive-outline',
    title: 'Your full archive',
    summary: `Free shows your last ${FREE_ARCHIVE_ROUND_COUNT} rounds`,
    headline: 'Go back to any round',
  },
  privateLeagues: {
    icon: 'trophy-outline',
    title: 'Unlimited private leagues',
    summary: 'Free includes one',
    headline: 'A league for every group',
  },
};

export const PREMIUM_FEATURES = Object.keys(FEATURE_TEXTS) as PremiumFeature[];
