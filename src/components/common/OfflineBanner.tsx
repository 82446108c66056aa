import type { ReactElement } from 'react';

import { Badge } from './Badge';
import { Row } from './Stack';

export function OfflineBanner(): ReactElement {
  return (
    <Row justify="center" aria-live="polite">
      <Badge icon="cloud-off-outline" tone="neutral" label="Offline · showing what was saved" />
    </Row>
  );
}
