import type { ReactElement } from 'react';

import { Text } from '@/components/common';

interface KeypadTitleProps {
  title: string;
  detail?: string;
}

export function KeypadTitle({ title, detail }: KeypadTitleProps): ReactElement {
  return (
    <Text variant="button" numberOfLines={1} maxFontSizeMultiplier={1.1}>
      {title}
      {detail ? <Text variant="caption" color="onSurfaceVariant">{` · ${detail}`}</Text> : null}
    </Text>
  );
}
