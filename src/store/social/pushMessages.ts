import { api, type Notification } from '@/services/api/api';

import { describeNotificationEvent, NOTIFICATION_KINDS } from './notificationKinds';
import type { AppThunk } from '../createStore';
import { selectActiveRound } from '../rounds/roundSelectors';
import { showSnackbar } from '../snackbarSlice';

function receivePushMessage(notification: Notification): AppThunk {
  return (dispatch, getState) => {
    const { kind, actor } = notification;
    dispatch(api.util.invalidateTags(['Notifications', ...NOTIFICATION_KINDS[kind].staleTags]));
    // During a round the message would cover the distances.
    if (selectActiveRound(getState())) return;
    dispatch(showSnackbar(`${actor.displayName} ${describeNotificationEvent(notification)}.`));
  };
}

/** Returns the function that stops watching. */
export function watchPushMessages(): AppThunk<() => void> {
  return (dispatch, _getState, { services: { pushService } }) => {
    // Push is optional: without it, each screen still refetches when it is opened.
    pushService.register().catch(() => undefined);
    return pushService.onMessage((notification) => dispatch(receivePushMessage(notification)));
  };
}
