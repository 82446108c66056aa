import { useIsFocused } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import type { Timestamp } from '@tap-in/golf-rules';

import { useCheckGroupCardQuery } from '@/store/groups/groupQueries';

export const POLL_INTERVAL_MS = 2000;

interface GroupPolling {
  /** When the server last answered. */
  checkedAt: Timestamp | null;
  error: unknown;
}

/** Keeps the card's copy current while the calling screen is in view. */
export function useGroupPolling(groupId: string | null): GroupPolling {
  const isFocused = useIsFocused();
  const { data, error } = useCheckGroupCardQuery(isFocused && groupId ? groupId : skipToken, {
    pollingInterval: POLL_INTERVAL_MS,
    skipPollingIfUnfocused: true,
  });
  return { checkedAt: data ?? null, error };
}
