import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, type ButtonProps } from '@/components/common';
import { spacing } from '@/theme';

/** The main button of a `FeatureCard`. */
export function FeatureButton(
  props: Pick<ButtonProps, 'label' | 'icon' | 'onPress'>,
): ReactElement {
  return <Button {...props} variant="onBrand" isCompact style={styles.button} />;
}

const styles = StyleSheet.create({
  button: { paddingHorizontal: spacing.xl },
});
