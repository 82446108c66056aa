import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import { api, type Account, type Entitlement } from '@/services/api/api';
import type { ResponseMeta } from '@/services/api/baseApi';

interface AccountState {
  account: Account | null;
  /** When `Billing` last answered. An account requested before then has a stale entitlement. */
  entitlementReceivedAt?: number;
}

const initialState: AccountState = { account: null };

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    setHomeCourseId({ account }, { payload }: PayloadAction<string | null>) {
      if (account) account.homeCourseId = payload;
    },
    setEntitlement(
      state,
      { payload }: PayloadAction<{ entitlement: Entitlement; receivedAt: number }>,
    ) {
      if (state.account) state.account.entitlement = payload.entitlement;
      state.entitlementReceivedAt = payload.receivedAt;
    },
    expireEntitlement({ account }) {
      if (account) account.entitlement.isPremium = false;
    },
  },
  extraReducers: (builder) => {
    builder.addMatcher(
      isAnyOf(api.endpoints.getAccount.matchFulfilled, api.endpoints.updateAccount.matchFulfilled),
      (state, { payload, meta }) => {
        const { account, entitlementReceivedAt = 0 } = state;
        const { requestedAt } = meta.baseQueryMeta as ResponseMeta;
        const isStale = account !== null && requestedAt < entitlementReceivedAt;
        state.account = isStale ? { ...payload, entitlement: account.entitlement } : payload;
      },
    );
  },
  selectors: {
    selectAccount({ account }): Account {
      if (!account) throw new Error('account is missing from the preloaded state');
      return account;
    },
  },
});

export const { expireEntitlement, setEntitlement, setHomeCourseId } = accountSlice.actions;
export const { selectAccount } = accountSlice.selectors;
