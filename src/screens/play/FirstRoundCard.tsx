import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Card, Column, HillsIllustration, Text } from '@/components/common';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { spacing } from '@/theme';

export function FirstRoundCard(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Card isFlush>
      <HillsIllustration hasCurvedBase style={styles.illustration} />
      <Column gap="lg" style={styles.content}>
        <Column gap="xs">
          <Text role="heading" variant="title" align="center">
            The first tee is yours
          </Text>
          <Text color="onSurfaceVariant" align="center">
            Pick a course and keep score with one tap a hole, with or without signal.
          </Text>
        </Column>
        <Button label="Play your first round" onPress={() => navigation.navigate('CourseSearch')} />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  illustration: { width: '100%', aspectRatio: 390 / 200 },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
