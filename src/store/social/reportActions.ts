import type { PutReportApiArg } from '@/services/api/api';

import type { AppThunk } from '../createStore';
import { showSnackbar } from '../snackbarSlice';
import { queueMutation } from '../sync/outboxThunks';

export type Report = PutReportApiArg['body'];

export function sendReport(id: string, report: Report): AppThunk<Promise<boolean>> {
  return async (dispatch) => {
    const isSaved = await dispatch(
      queueMutation({
        key: `report:${id}`,
        mutation: { operation: 'putReport', args: { id, body: report } },
        description: 'Your report',
      }),
    );
    if (isSaved) dispatch(showSnackbar('Thanks. Your report is on its way.'));
    return isSaved;
  };
}
