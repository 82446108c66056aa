import { api } from '@/services/api/api';
import { listAllRounds, readAccountData } from '@/services/export/accountData';
import { formatRoundsCsv } from '@/services/export/roundsCsv';
import { getLocalDate } from '@/utils/formatDates';

import type { AppThunk } from '../createStore';
import { selectAccount } from './accountSlice';
import { selectPreferences } from './preferencesSlice';

export function shareRoundsCsv(): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { database, services }) =>
    services.shareService.shareFile({
      name: `tap-in-rounds-${getLocalDate(Date.now())}.csv`,
      mimeType: 'text/csv',
      content: formatRoundsCsv(await database.execute(listAllRounds)),
    });
}

/** The scope `phone` needs no network, and omits what only the server holds. */
export function shareAccountJson(scope: 'all' | 'phone'): AppThunk<Promise<void>> {
  return async (dispatch, getState, { database, services }) => {
    const remoteData =
      scope === 'all'
        ? await dispatch(api.endpoints.exportAccount.initiate(undefined, { track: false })).unwrap()
        : {};
    const exportedAt = Date.now();
    const data = {
      scope,
      exportedAt,
      ...remoteData,
      account: selectAccount(getState()),
      preferences: selectPreferences(getState()),
      ...(await database.execute((orm) => readAccountData(orm, remoteData))),
    };
    await services.shareService.shareFile({
      name: `tap-in-data-${getLocalDate(exportedAt)}.json`,
      mimeType: 'application/json',
      content: JSON.stringify(data, null, 2),
    });
  };
}
