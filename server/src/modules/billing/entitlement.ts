import type { Timestamp } from '@tap-in/golf-rules';

import type { Entitlement } from './schemas';
import type { User } from '../../db/schema';

export function getEntitlement(user: User, now: Timestamp): Entitlement {
  const { premiumUntil, isTrial, isTrialAvailable } = user;
  const isPremium = premiumUntil !== null && premiumUntil > now;
  return { isPremium, premiumUntil, isTrial, isTrialAvailable };
}
