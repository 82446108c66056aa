import type { Account } from '@/services/api/api';
import { zAccount } from '@/services/api/generated/schemas/zod.gen';
import type { Orm } from '@/services/storage/database';
import { settingsStorage } from '@/services/storage/keyValueStorage';
import { listOutboxEntries } from '@/services/storage/outboxStorage';
import { listOpenRounds, listRoundSummaries } from '@/services/storage/roundStorage';

import { selectAccount } from './account/accountSlice';
import { preferencesSchema, selectPreferences } from './account/preferencesSlice';
import type { AppStore, RootState } from './createStore';
import { createRoundsState } from './rounds/roundsSlice';
import { selectHasPulled, syncSlice } from './sync/syncSlice';
import { writeLocally } from './writeLocally';

/** The parts of the state that are written to the settings table whenever they change. */
const SETTING_SELECTORS = {
  account: selectAccount,
  preferences: selectPreferences,
  hasPulled: selectHasPulled,
};

/** What the first screen needs. `sessionAccount` stands in until an account has been stored. */
export async function loadPersistedState(
  orm: Orm,
  sessionAccount: Account,
): Promise<Partial<RootState>> {
  const storedAccount = zAccount.safeParse(await settingsStorage.readValue(orm, 'account')).data;
  return {
    account: { account: storedAccount ?? sessionAccount },
    preferences: preferencesSchema.parse(
      (await settingsStorage.readValue(orm, 'preferences')) ?? {},
    ),
    rounds: createRoundsState(await listOpenRounds(orm), await listRoundSummaries(orm)),
    sync: {
      ...syncSlice.getInitialState(),
      hasPulled: (await settingsStorage.readValue(orm, 'hasPulled')) === true,
      outbox: await listOutboxEntries(orm),
    },
  };
}

/** Returns the function that stops persisting. */
export function persistSettings(store: AppStore): () => void {
  let previousState = store.getState();
  return store.subscribe(() => {
    const state = store.getState();
    for (const [key, selectSetting] of Object.entries(SETTING_SELECTORS)) {
      const value = selectSetting(state);
      if (value !== selectSetting(previousState)) {
        void store.dispatch(writeLocally((orm) => settingsStorage.writeValue(orm, key, value)));
      }
    }
    previousState = state;
  });
}
