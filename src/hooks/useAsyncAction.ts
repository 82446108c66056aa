import { useState } from 'react';

import { parseApiError } from '@/services/api/apiError';

import { useServices } from './useServices';

interface AsyncAction {
  isPending: boolean;
  error: unknown;
  runAction(action: () => Promise<void>): Promise<void>;
}

/** The pending and error state of an action that is more than one API call. */
export function useAsyncAction(): AsyncAction {
  const { crashReporter } = useServices();
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<unknown>();

  async function runAction(action: () => Promise<void>): Promise<void> {
    setIsPending(true);
    setError(undefined);
    await action().catch((failure: unknown) => {
      if (!parseApiError(failure)) crashReporter.reportError(failure);
      setError(failure);
    });
    setIsPending(false);
  }

  return { isPending, error, runAction };
}
