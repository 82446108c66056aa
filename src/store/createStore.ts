import {
  combineSlices,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import { api } from '@/services/api/api';
import type { ApiContext } from '@/services/api/baseApi';

import { accountSlice } from './account/accountSlice';
import { preferencesSlice } from './account/preferencesSlice';
import type { AccountContext } from './context';
import { gpsSlice } from './gpsSlice';
import { groupsSlice } from './groups/groupsSlice';
import { localApi } from './localApi';
import { paywallSlice } from './premium/paywallSlice';
import { roundsSlice } from './rounds/roundsSlice';
import { snackbarSlice } from './snackbarSlice';
import { reactionsSlice } from './social/reactionsSlice';
import { syncSlice } from './sync/syncSlice';

const rootReducer = combineSlices(
  api,
  localApi,
  accountSlice,
  gpsSlice,
  groupsSlice,
  paywallSlice,
  preferencesSlice,
  reactionsSlice,
  roundsSlice,
  snackbarSlice,
  syncSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, AccountContext, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, AccountContext, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

/** Both checks walk every stored round on every action, which makes a development build lag. */
const MIDDLEWARE_CHECKS = { immutableCheck: false, serializableCheck: false } as const;

/** Each sign-in gets a new store, so nothing cached for one account can reach the next. */
export function createAccountStore(
  context: AccountContext,
  preloadedState: Partial<RootState>,
): AppStore {
  return configureStore({
    reducer: rootReducer,
    preloadedState,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ thunk: { extraArgument: context }, ...MIDDLEWARE_CHECKS }).concat(
        api.middleware,
        localApi.middleware,
      ),
  });
}

/** The store of the sign-in screens, which need only the API. */
export function createSignInStore(apiUrl: string): Store {
  const context: ApiContext = { connection: { apiUrl, token: null } };
  return configureStore({
    reducer: combineSlices(api),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ thunk: { extraArgument: context } }).concat(api.middleware),
  });
}
