import type { ReactElement } from 'react';

import { Text, type TextProps } from '@/components/common';

export function Footnote(props: Pick<TextProps, 'children' | 'align'>): ReactElement {
  return <Text variant="caption" color="onSurfaceVariant" {...props} />;
}
