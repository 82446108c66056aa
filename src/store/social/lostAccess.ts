import type { AppDispatch } from '../createStore';
import { clearOfflineCopies } from '../offlineCopies';

/** The part of the second argument of `onQueryStarted` that this module uses. */
interface RequestLifecycle<Data = unknown> {
  dispatch: AppDispatch;
  queryFulfilled: Promise<{ data: Data }>;
}

/** For a mutation that ends the golfer's access to data. Its caller reports a failure. */
export function clearCopiesOnSuccess(
  { dispatch, queryFulfilled }: RequestLifecycle,
  keyPrefixes?: string[],
): Promise<void> {
  return queryFulfilled.then(
    () => dispatch(clearOfflineCopies(keyPrefixes)),
    () => undefined,
  );
}
