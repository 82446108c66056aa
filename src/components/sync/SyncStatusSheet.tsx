import { useTransition, type ReactElement } from 'react';

import { Button, IconButton, ListRow, Notice, RowGroup, Sheet } from '@/components/common';
import { describeError } from '@/services/api/apiError';
import type { OutboxEntry } from '@/services/storage/outboxStorage';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import {
  discardOutboxEntry,
  retryOutboxEntry,
  synchronizeAccount,
} from '@/store/sync/outboxThunks';
import { selectPendingEntries, selectRejectedEntries } from '@/store/sync/syncSlice';

function RejectedRow({ entry }: { entry: OutboxEntry }): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <ListRow
      title={entry.description}
      subtitle={`Not sent. ${describeError(entry.rejection)}`}
      actions={
        <>
          <IconButton
            icon="refresh"
            label={`Send again: ${entry.description}`}
            color="primary"
            onPress={() => dispatch(retryOutboxEntry(entry))}
          />
          <IconButton
            icon="close"
            label={`Dismiss: ${entry.description}`}
            color="onSurfaceVariant"
            onPress={() => dispatch(discardOutboxEntry(entry))}
          />
        </>
      }
    />
  );
}

export function SyncStatusSheet({ onClose }: { onClose: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const pendingEntries = useAppSelector(selectPendingEntries);
  const rejectedEntries = useAppSelector(selectRejectedEntries);
  const [isSyncing, startSync] = useTransition();
  const pendingDescriptions = [...new Set(pendingEntries.map((entry) => entry.description))];

  return (
    <Sheet
      title="Sync"
      onClose={onClose}
      footer={
        <Button
          label="Sync now"
          isLoading={isSyncing}
          onPress={() => startSync(() => dispatch(synchronizeAccount()))}
        />
      }
    >
      {pendingEntries.length > 0 ? (
        <Notice
          icon="cellphone-check"
          title="Safe on this phone"
          message="These go out by themselves as soon as you have signal."
        />
      ) : (
        <Notice
          icon="check-circle-outline"
          title="Nothing is waiting"
          message="Scoring, maps and stats all work without signal."
        />
      )}
      {pendingEntries.length + rejectedEntries.length > 0 && (
        <RowGroup>
          {rejectedEntries.map((entry) => (
            <RejectedRow key={entry.id} entry={entry} />
          ))}
          {pendingDescriptions.map((description) => (
            <ListRow key={description} icon="clock-outline" title={description} value="Waiting" />
          ))}
        </RowGroup>
      )}
    </Sheet>
  );
}
