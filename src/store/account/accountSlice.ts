import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import { api, type Account, type Entitlement } from '@/services/api/api';

const initialState: { account: Account | null } = { account: null };

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    setHomeCourseId({ account }, { payload }: PayloadAction<string | null>) {
      if (account) account.homeCourseId = payload;
    },
    setEntitlement({ account }, { payload }: PayloadAction<Entitlement>) {
      if (account) account.entitlement = payload;
    },
  },
  extraReducers: (builder) => {
    builder.addMatcher(
      isAnyOf(api.endpoints.getAccount.matchFulfilled, api.endpoints.updateAccount.matchFulfilled),
      (state, { payload }) => {
        state.account = payload;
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

export const { setEntitlement, setHomeCourseId } = accountSlice.actions;
export const { selectAccount } = accountSlice.selectors;
