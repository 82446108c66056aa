import type { ReactElement } from 'react';

import { Text } from '@/components/common';

/** The title shares its line with a badge. */
const MAX_FONT_SCALE = 1.1;

interface KeypadTitleProps {
  title: string;
  detail?: string;
}

export function KeypadTitle({ title, detail }: KeypadTitleProps): ReactElement {
  return (
    <Text variant="button" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
      {title}
      {detail ? (
        <Text
          variant="caption"
          color="onSurfaceVariant"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >{` · ${detail}`}</Text>
      ) : null}
    </Text>
  );
}
