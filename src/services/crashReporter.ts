import Bugsnag from '@bugsnag/expo';
import { DrizzleQueryError } from 'drizzle-orm';

export interface CrashReporter {
  setUserId(userId: string | null): void;
  reportError(error: unknown): void;
}

/** Without `apiKey` nothing is reported. */
export function startCrashReporter(apiKey: string | undefined): CrashReporter {
  // Request and console breadcrumbs would carry usernames and search text.
  const client = apiKey
    ? Bugsnag.start({ apiKey, enabledBreadcrumbTypes: ['error', 'state'] })
    : null;

  return {
    setUserId: (userId) => client?.setUser(userId ?? undefined),
    reportError(error) {
      // The message of a query error lists the bound values, which are the golfer's data.
      const cause = error instanceof DrizzleQueryError ? error.cause : error;
      client?.notify(cause instanceof Error ? cause : new Error(String(cause)));
    },
  };
}
