import { TRIAL_DAY_COUNT, type Timestamp } from '@tap-in/golf-rules';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import type { PremiumStatus } from '@/hooks/usePremium';
import { formatShortDate } from '@/utils/formatDates';

const DATA_KEPT_TEXT = 'Nothing was deleted. All your rounds and data are kept.';

function describeTrialEnd(premiumUntil: Timestamp, now: Timestamp): string {
  const dayCount = differenceInCalendarDays(premiumUntil, now);
  if (dayCount > 1) return `${dayCount} days left in your trial`;
  return `Your trial ends ${dayCount === 1 ? 'tomorrow' : 'today'}`;
}

/** It names no price and no renewal, because the entitlement holds neither. */
export function describePremiumStatus(
  { stage, premiumUntil }: PremiumStatus,
  now: Timestamp,
): { title: string; message: string } {
  const endsAt = premiumUntil ?? now;
  const endDate = formatShortDate(endsAt);
  switch (stage) {
    case 'trialAvailable':
      return {
        title: "You're on the free plan",
        message: `Try everything in Premium for ${TRIAL_DAY_COUNT} days.`,
      };
    case 'trial':
      return {
        title: describeTrialEnd(endsAt, now),
        message: `It ends by itself on ${endDate}. You won't be charged.`,
      };
    case 'trialUsed':
      return { title: 'Your free trial has ended', message: DATA_KEPT_TEXT };
    case 'premium':
      return { title: 'You have Premium', message: `Everything is unlocked until ${endDate}.` };
    case 'expired':
      return { title: `Premium ended ${endDate}`, message: DATA_KEPT_TEXT };
  }
}
