import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Card, Column, Row, Text } from '@/components/common';
import { CourseArtwork, type CourseArtworkProps } from '@/components/map/CourseArtwork';
import { createThemedStyles, radii, spacing } from '@/theme';

const MIN_HEIGHT = 176;

interface FeatureCardProps extends Pick<CourseArtworkProps, 'courseId' | 'holeNumber'> {
  label: string;
  title: string;
  details: string;
  /** The buttons. */
  children: ReactNode;
}

/** The card at the top of Play, with the course behind its text. */
export function FeatureCard({
  label,
  title,
  details,
  children,
  ...artworkProps
}: FeatureCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Card variant="brand" style={styles.card}>
      <CourseArtwork variant="backdrop" {...artworkProps} />
      <Column gap="xxs" style={styles.text}>
        <Text variant="captionStrong" color="onBrandVariant">
          {label}
        </Text>
        <Text role="heading" variant="titleSmall" color="onBrand" numberOfLines={2}>
          {title}
        </Text>
        <Text color="onBrand">{details}</Text>
      </Column>
      <Row gap="sm">{children}</Row>
    </Card>
  );
}

export function FeatureCardSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Loading your rounds" style={styles.skeleton} />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { minHeight: MIN_HEIGHT, justifyContent: 'space-between', gap: spacing.lg },
  text: { maxWidth: '74%' },
  skeleton: { height: MIN_HEIGHT, borderRadius: radii.card, backgroundColor: colors.track },
}));
