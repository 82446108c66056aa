import { useTransition, type ReactElement } from 'react';

import { Button, IconButton, ListRow, Notice, RowGroup, Sheet } from '@/components/common';
import { describeError } from '@/services/api/apiError';
import type { OutboxEntry } from '@/services/storage/outboxStorage';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import {
  discardOutboxEntry,
  isEntryDiscardable,
  retryOutboxEntry,
  synchronizeAccount,
} from '@/store/sync/outboxThunks';
import { selectPendingEntries, selectRejectedEntries } from '@/store/sync/syncSlice';

function RejectedRow({ entry }: { entry: OutboxEntry }): ReactElement {
  const dispatch = useAppDispatch();
  const isDiscardable = isEntryDiscardable(entry);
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
          {isDiscardable && (
            <IconButton
              icon="close"
              label={`Dismiss: ${entry.description}`}
              color="onSurfaceVariant"
              onPress={() => dispatch(discardOutboxEntry(entry))}
            />
          )}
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
  const hasEntries = pendingEntries.length + rejectedEntries.length > 0;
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
      {hasEntries ? (
        <Notice
          icon="cellphone-check"
          title="Safe on this phone"
          message="Anything waiting goes out by itself as soon as you have signal."
        />
      ) : (
        <Notice
          icon="check-circle-outline"
          title="Nothing is waiting"
          message="Scoring, maps and stats all work without signal."
        />
      )}
      {hasEntries && (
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
