import { skipToken } from '@reduxjs/toolkit/query';
import { normalizeUsername } from '@tap-in/golf-rules';
import { useDebounce } from 'use-debounce';

import type { UserListing } from '@/services/api/api';
import { useSearchUsersQuery } from '@/store/social/golferQueries';

import type { CachedQuery } from './useOfflineCopy';

const DEBOUNCE_DELAY_MS = 250;

/** Golfers whose username or name contains `text`, or `null` while `text` is blank. */
export function useGolferSearch(text: string): CachedQuery<UserListing[]> | null {
  const normalizedText = normalizeUsername(text);
  const [query] = useDebounce(normalizedText, DEBOUNCE_DELAY_MS);
  // `data` keeps the previous results on screen while the next request is pending.
  const { data, error, refetch } = useSearchUsersQuery(query === '' ? skipToken : { query });

  if (normalizedText === '') return null;
  return { data: error || query === '' ? undefined : data?.items, error, refetch };
}
