import type { ReactElement } from 'react';

import { DetailLayout } from '@/components/common';

export function ProfileScreen(): ReactElement {
  return <DetailLayout variant="tab" title="Profile" />;
}
