import type { ReactElement } from 'react';

import { DetailLayout } from '@/components/common';

export function PlayScreen(): ReactElement {
  return <DetailLayout variant="tab" title="Play" />;
}
