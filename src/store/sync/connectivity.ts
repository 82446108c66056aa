import NetInfo from '@react-native-community/netinfo';
import { setupListeners } from '@reduxjs/toolkit/query';
import { AppState } from 'react-native';

import type { AppDispatch, RootState } from '../createStore';
import { synchronizeAccount } from './outboxThunks';

// The default reachability check calls a third party. A failed request to our server says as much.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function selectIsOnline(state: RootState): boolean {
  return state.api.config.online;
}

export function selectIsInForeground(state: RootState): boolean {
  return state.api.config.focused;
}

/** Syncs now, on reconnect and on return to the foreground. Returns the function that stops it. */
export function watchConnectivity(dispatch: AppDispatch): () => void {
  void dispatch(synchronizeAccount());

  return setupListeners(dispatch, (_dispatch, { onFocus, onFocusLost, onOnline, onOffline }) => {
    let wasOnline = true;
    const stopWatchingNetwork = NetInfo.addEventListener(({ isConnected }) => {
      const isOnline = isConnected !== false;
      if (isOnline === wasOnline) return;
      wasOnline = isOnline;
      dispatch(isOnline ? onOnline() : onOffline());
      if (isOnline) void dispatch(synchronizeAccount());
    });

    const appStateSubscription = AppState.addEventListener('change', (status) => {
      dispatch(status === 'active' ? onFocus() : onFocusLost());
      if (status === 'active') void dispatch(synchronizeAccount());
    });

    return () => {
      stopWatchingNetwork();
      appStateSubscription.remove();
    };
  });
}
