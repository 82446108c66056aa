import type { Timestamp } from '@tap-in/golf-rules';
import { format } from 'date-fns/format';
import { isToday } from 'date-fns/isToday';
import type { ReactElement } from 'react';
import { useDebounce } from 'use-debounce';

import { Badge, Column, Text } from '@/components/common';
import { useCardCopy } from '@/components/group/useGroupPlayers';
import { POLL_INTERVAL_MS, useGroupPolling } from '@/components/group/useGroupPolling';
import { formatShortDate } from '@/utils/formatDates';

/** On a weak signal a request can hang for much longer than this before it fails. */
const STALE_AFTER_MS = 3 * POLL_INTERVAL_MS;

function formatUpdateTime(timestamp: Timestamp): string {
  return isToday(timestamp) ? format(timestamp, 'h:mm') : formatShortDate(timestamp);
}

interface LiveStatusProps {
  groupId: string;
  isFinished: boolean;
}

/** Whether the card is live, and when it was last updated. */
export function LiveStatus({ groupId, isFinished }: LiveStatusProps): ReactElement {
  const { checkedAt, error } = useGroupPolling(groupId);
  const receivedAt = useCardCopy(groupId)?.receivedAt;
  const updatedAt = checkedAt ?? receivedAt;
  // The debounced value catches up only when no answer has arrived for `STALE_AFTER_MS`.
  const [staleCheckedAt] = useDebounce(checkedAt, STALE_AFTER_MS);

  function renderBadge(): ReactElement {
    if (isFinished) return <Badge icon="flag-checkered" tone="neutral" label="Final" />;
    if (error) return <Badge icon="cloud-off-outline" tone="neutral" label="Offline" />;
    if (checkedAt === staleCheckedAt) return <Badge tone="neutral" label="Updating" />;
    return <Badge icon="record" label="Live" />;
  }

  return (
    <Column accessible align="center" gap="xxs">
      {renderBadge()}
      {updatedAt !== undefined && (
        <Text variant="micro" color="onSurfaceVariant" maxFontSizeMultiplier={1}>
          Updated {formatUpdateTime(updatedAt)}
        </Text>
      )}
    </Column>
  );
}
