import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useBottomInset } from '@/hooks/useBottomInset';
import { createThemedStyles, radii, spacing } from '@/theme';

/** The fixed panel under a full-screen map. */
export function MapPanel({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return <View style={[styles.panel, { paddingBottom: useBottomInset() }]}>{children}</View>;
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    gap: spacing.md,
    marginTop: -radii.sheet,
    padding: spacing.lg,
    backgroundColor: colors.surface,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
}));
