import type { ReactElement } from 'react';

import { DetailLayout } from '@/components/common';

export function StatsScreen(): ReactElement {
  return <DetailLayout variant="tab" title="Stats" />;
}
