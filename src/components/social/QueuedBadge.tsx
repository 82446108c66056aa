import type { ReactElement } from 'react';

import { Badge, Row } from '@/components/common';

/** Replaces a control whose action is in the outbox. */
export function QueuedBadge(): ReactElement {
  return (
    <Row justify="center">
      <Badge icon="cloud-upload-outline" tone="neutral" label="Waiting to send" />
    </Row>
  );
}
