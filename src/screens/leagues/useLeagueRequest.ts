import { useAppDispatch } from '@/store/hooks';
import { showSnackbar } from '@/store/snackbarSlice';

import { describeLeagueError } from './leagueText';

type AwaitRequest = <Result>(
  request: { unwrap(): Promise<Result> },
  onSuccess?: (result: Result) => void,
) => void;

/** Awaits a league mutation, and tells the golfer when it fails. */
export function useLeagueRequest(): AwaitRequest {
  const dispatch = useAppDispatch();
  return (request, onSuccess) => {
    request
      .unwrap()
      .then(onSuccess, (error: unknown) => dispatch(showSnackbar(describeLeagueError(error))));
  };
}
