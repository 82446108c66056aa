import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, useAppTheme } from '@/theme';

import { Icon, type IconName } from './Icon';
import { TONE_COLORS, type Tone } from './tones';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
}

export function IconTile({ icon, tone = 'primary' }: IconTileProps): ReactElement {
  const { colors } = useAppTheme();
  const { fill, content } = TONE_COLORS[tone];
  return (
    <View style={[styles.tile, { backgroundColor: colors[fill] }]}>
      <Icon name={icon} color={content} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.key,
  },
});
