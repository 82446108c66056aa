import type { RoundSummary } from '@tap-in/golf-rules';
import type { ReactElement } from 'react';

import { Column, Row, Text } from '@/components/common';
import { CourseArtwork } from '@/components/map/CourseArtwork';
import { formatHolesPlayed } from '@/components/rounds/roundLabels';
import { createThemedStyles, spacing } from '@/theme';
import { formatToPar } from '@/utils/formatGolf';
import { formatInteger } from '@/utils/formatNumbers';
import { joinDetails } from '@/utils/formatText';

/** The course and the score, over the course's artwork. */
export function PostBanner({ summary }: { summary: RoundSummary }): ReactElement {
  const styles = useStyles();

  return (
    <Column gap="sm" style={styles.banner}>
      <CourseArtwork courseId={summary.courseId} variant="backdrop" />
      <Column style={styles.course}>
        <Text variant="bodyStrong" color="onBrand" numberOfLines={2}>
          {summary.courseName}
        </Text>
        <Text variant="caption" color="onBrandVariant">
          {joinDetails(summary.teeName, formatHolesPlayed(summary))}
        </Text>
      </Column>
      <Row gap="xs" align="baseline">
        <Text variant="figureXLarge" color="onBrand">
          {formatInteger(summary.gross)}
        </Text>
        {summary.toPar !== null && (
          <Text variant="figureSmall" color="onBrand">
            {formatToPar(summary.toPar)}
          </Text>
        )}
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: colors.brand,
  },
  course: { maxWidth: '70%' },
}));
