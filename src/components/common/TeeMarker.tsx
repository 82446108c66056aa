import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, findTeeColor, radii, sizes } from '@/theme';

export function TeeMarker({ teeName }: { teeName: string }): ReactElement {
  const styles = useStyles();
  const teeColor = findTeeColor(teeName);
  return <View style={[styles.marker, teeColor !== undefined && { backgroundColor: teeColor }]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  marker: {
    width: 16,
    height: 16,
    borderRadius: radii.pill,
    borderWidth: sizes.hairline,
    borderColor: colors.outline,
    backgroundColor: colors.track,
  },
}));
