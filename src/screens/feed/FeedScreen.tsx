import type { ReactElement } from 'react';

import { DetailLayout } from '@/components/common';

export function FeedScreen(): ReactElement {
  return <DetailLayout variant="tab" title="Feed" />;
}
