import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';

import { useAppTheme, type ColorName } from '@/theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Without a label the icon is decorative, and screen readers skip it. */
  label?: string;
}

export function Icon({ name, size = 22, color = 'onSurface', label }: IconProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <MaterialCommunityIcons
      name={name}
      size={size}
      color={colors[color]}
      role="img"
      aria-label={label}
      aria-hidden={!label}
    />
  );
}
