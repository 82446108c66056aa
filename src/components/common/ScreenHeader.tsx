import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/theme';

import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { Text } from './Text';

export interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  /** `tab` has a large title and no way back. `modal` has a close button. */
  variant?: 'tab' | 'stack' | 'modal';
  /** What the header sits on. On a `map` its button gets a dark disc. */
  background?: 'page' | 'brand' | 'map';
  actions?: ReactNode;
  /** Replaces going back one screen. */
  onBack?: () => void;
}

export function ScreenHeader({
  title,
  subtitle,
  variant = 'stack',
  background = 'page',
  actions,
  onBack,
}: ScreenHeaderProps): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isOnPage = background === 'page';
  const color = isOnPage ? 'onSurface' : 'onBrand';

  return (
    <Row
      gap="xs"
      style={[
        styles.header,
        variant === 'tab' && styles.tabHeader,
        { marginTop: Math.max(insets.top, spacing.sm) },
      ]}
    >
      {variant !== 'tab' && (
        <IconButton
          icon={variant === 'modal' ? 'close' : 'arrow-left'}
          label={variant === 'modal' ? 'Close' : 'Back'}
          color={color}
          isOverlay={background === 'map'}
          onPress={onBack ?? navigation.goBack}
        />
      )}
      <Column flex={1}>
        {title ? (
          <Text
            role="heading"
            variant={variant === 'tab' ? 'titleLarge' : 'titleSmall'}
            color={color}
            numberOfLines={1}
          >
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text
            variant="caption"
            color={isOnPage ? 'onSurfaceVariant' : 'onBrandVariant'}
            numberOfLines={1}
          >
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.button, paddingHorizontal: spacing.sm },
  tabHeader: { paddingLeft: spacing.lg + spacing.xs },
});
