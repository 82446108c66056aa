import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing, type ColorName } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Pick<
  TouchableProps,
  'role' | 'aria-checked' | 'aria-label' | 'disabled'
> {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
  icon?: IconName;
  leading?: ReactNode;
  /** Secondary text at the end of the row. */
  value?: string;
  /** Replaces the chevron of a pressable row. It is part of the row's touch target. */
  trailing?: ReactNode;
  /** Controls beside the row, with touch targets of their own. */
  actions?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  titleColor,
  icon,
  leading,
  value,
  trailing,
  actions,
  onPress,
  ...touchableProps
}: ListRowProps): ReactElement {
  const hasChevron = onPress !== undefined && trailing === undefined && !actions;
  const content = (
    <>
      {icon && <Icon name={icon} color={titleColor ?? 'primary'} />}
      {leading}
      <Column flex={1}>
        <Text variant="bodyStrong" color={titleColor} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="onSurfaceVariant">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {value ? (
        <Text
          variant="caption"
          color="onSurfaceVariant"
          align="right"
          numberOfLines={2}
          style={styles.value}
        >
          {value}
        </Text>
      ) : null}
      {trailing}
      {hasChevron && <Icon name="chevron-right" color="onSurfaceVariant" />}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable onPress={() => onPress()} style={styles.content} {...touchableProps}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  content: {
    flex: 1,
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
  value: { maxWidth: '45%' },
});
