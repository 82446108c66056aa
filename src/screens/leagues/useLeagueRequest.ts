import { describeError } from '@/services/api/apiError';
import { useAppDispatch } from '@/store/hooks';
import { showSnackbar } from '@/store/snackbarSlice';
import { waitForQueries } from '@/store/waitForQueries';

import { LEAGUE_ERROR_MESSAGES } from './leagueText';

type AwaitRequest = (
  request: Promise<{ error?: unknown }>,
  onSuccess?: () => void,
) => Promise<void>;

/** Awaits a league mutation and the refetches that it causes, and tells the golfer when it fails. */
export function useLeagueRequest(): AwaitRequest {
  const dispatch = useAppDispatch();

  return async (request, onSuccess) => {
    const { error } = await request;
    if (error) dispatch(showSnackbar(describeError(error, LEAGUE_ERROR_MESSAGES)));
    else onSuccess?.();
    await dispatch(waitForQueries());
  };
}
