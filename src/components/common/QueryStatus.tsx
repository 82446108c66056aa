import type { ReactElement } from 'react';

import { ErrorState } from './ErrorState';
import { LoadingSkeleton } from './LoadingSkeleton';
import { OfflineBanner } from './OfflineBanner';

/** An RTK Query result satisfies this, and so does the result of `useOfflineCopy`. */
export interface QueryState {
  data?: unknown;
  error?: unknown;
  refetch: () => unknown;
}

interface QueryStatusProps {
  query: QueryState;
  shape?: 'rows' | 'cards';
}

/** The skeleton or the error while `query` has no data, and the offline banner above stale data. */
export function QueryStatus({ query, shape }: QueryStatusProps): ReactElement | null {
  if (query.data !== undefined) return query.error ? <OfflineBanner /> : null;
  if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} />;
  return <LoadingSkeleton shape={shape} />;
}
