import { useState, type ReactElement } from 'react';

import { IconButton } from '@/components/common';
import { useAppSelector } from '@/store/hooks';
import { selectIsOnline } from '@/store/sync/connectivity';
import {
  selectIsSyncFailing,
  selectPendingEntries,
  selectRejectedEntries,
} from '@/store/sync/syncSlice';
import { formatCount } from '@/utils/formatNumbers';

import { SyncStatusSheet } from './SyncStatusSheet';

function SyncButton({ onPress }: { onPress: () => void }): ReactElement | null {
  const isOnline = useAppSelector(selectIsOnline);
  const isFailing = useAppSelector(selectIsSyncFailing);
  const pendingCount = useAppSelector((state) => selectPendingEntries(state).length);
  const rejectedCount = useAppSelector((state) => selectRejectedEntries(state).length);

  if (rejectedCount > 0) {
    return (
      <IconButton
        icon="cloud-alert"
        color="error"
        label={`${formatCount(rejectedCount, 'change')} couldn't be sent`}
        onPress={onPress}
      />
    );
  }
  if (isOnline && !isFailing) return null;
  if (pendingCount > 0) {
    return (
      <IconButton
        icon="cloud-upload-outline"
        color="onSurfaceVariant"
        label={`${formatCount(pendingCount, 'change')} waiting to sync`}
        onPress={onPress}
      />
    );
  }
  return (
    <IconButton
      icon="cloud-off-outline"
      color="onSurfaceVariant"
      label="Offline"
      onPress={onPress}
    />
  );
}

/** A header button that appears only while the phone is out of touch with the server or a write was refused. */
export function SyncIndicator(): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <SyncButton onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && <SyncStatusSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
