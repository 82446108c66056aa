import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar as PaperAvatar } from 'react-native-paper';

import { fontFamilies, getAvatarColor, useAppTheme } from '@/theme';
import { getInitials } from '@/utils/formatText';

interface AvatarProps {
  name: string;
  size?: number;
}

export function Avatar({ name, size = 40 }: AvatarProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View aria-hidden>
      <PaperAvatar.Text
        label={getInitials(name)}
        size={size}
        color={colors.onAvatar}
        maxFontSizeMultiplier={1}
        style={{ backgroundColor: getAvatarColor(name) }}
        labelStyle={[styles.initials, { fontSize: Math.round(size * 0.36) }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  initials: { fontFamily: fontFamilies.bold },
});
