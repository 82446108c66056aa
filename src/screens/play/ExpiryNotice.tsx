import { isRoundExpired, SAVED_ROUND_DAY_LIMIT, type Round } from '@tap-in/golf-rules';
import type { ReactElement } from 'react';

import { Notice } from '@/components/common';
import { useCurrentTime } from '@/hooks/useCurrentTime';

/** Renders once `round` has been open too long to count for handicap. */
export function ExpiryNotice({ round }: { round: Round }): ReactElement | null {
  if (!isRoundExpired(round, useCurrentTime())) return null;

  return (
    <Notice
      icon="clock-alert-outline"
      tone="warning"
      message={`Started over ${SAVED_ROUND_DAY_LIMIT} days ago, so it won't count for handicap.`}
    />
  );
}
