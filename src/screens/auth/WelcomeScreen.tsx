import type { ReactElement } from 'react';

import { DetailLayout } from '@/components/common';

export function WelcomeScreen(): ReactElement {
  return <DetailLayout variant="tab" title="Welcome" />;
}
