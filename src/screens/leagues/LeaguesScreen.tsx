import type { ReactElement } from 'react';

import { DetailLayout } from '@/components/common';

export function LeaguesScreen(): ReactElement {
  return <DetailLayout variant="tab" title="Leagues" />;
}
