import type { ComponentProps, ReactElement, Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing, type SpacingName } from '@/theme';

interface HorizontalScrollerProps extends ComponentProps<typeof ScrollView> {
  ref?: Ref<ScrollView>;
  gap?: SpacingName;
}

/** A row that scrolls to the edges of a container with the page's padding. */
export function HorizontalScroller({ gap, ...props }: HorizontalScrollerProps): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={[styles.content, { gap: gap && spacing[gap] }]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -spacing.lg },
  content: { paddingHorizontal: spacing.lg },
});
