import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Text } from '@/components/common';
import { createThemedStyles, radii } from '@/theme';

/** The attribution that OpenStreetMap's license requires on a map. */
export function MapCredit({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.credit, style]}>
      <Text variant="caption" color="onBrand" allowFontScaling={false} style={styles.text}>
        © OpenStreetMap contributors
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ mapColors }) => ({
  credit: {
    alignSelf: 'flex-start',
    paddingHorizontal: 6,
    borderRadius: radii.pill,
    backgroundColor: mapColors.scrim,
    pointerEvents: 'none',
  },
  text: { fontSize: 10, lineHeight: 15 },
}));
