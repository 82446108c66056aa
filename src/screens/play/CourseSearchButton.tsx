import type { ReactElement } from 'react';

import { Icon, Text, Touchable } from '@/components/common';
import { COURSE_SEARCH_LABEL } from '@/components/courses/useCourseSearch';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { createThemedStyles, radii, sizes, spacing } from '@/theme';

/** Styled as the search field that it opens. */
export function CourseSearchButton(): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate('CourseSearch', { isTyping: true })}
      style={styles.button}
    >
      <Icon name="magnify" color="onSurfaceVariant" />
      <Text variant="bodyLarge" color="onSurfaceVariant" numberOfLines={1} style={styles.label}>
        {COURSE_SEARCH_LABEL}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderWidth: sizes.hairline,
    borderColor: colors.outline,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  label: { flex: 1 },
}));
