import type { RoundSummary } from '@tap-in/golf-rules';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row, Text } from '@/components/common';
import { formatHolesPlayed } from '@/components/rounds/roundLabels';
import { formatShortDate } from '@/utils/formatDates';
import { formatToPar } from '@/utils/formatGolf';
import { formatInteger } from '@/utils/formatNumbers';
import { joinDetails } from '@/utils/formatText';

interface PostHeadlineProps {
  summary: RoundSummary;
  isHero?: boolean;
}

/** The course and the score, over the course's artwork. */
export function PostHeadline({ summary, isHero }: PostHeadlineProps): ReactElement {
  return (
    <Column gap="sm">
      <Column style={styles.course}>
        <Text variant={isHero ? 'titleSmall' : 'bodyStrong'} color="onBrand" numberOfLines={2}>
          {summary.courseName}
        </Text>
        <Text variant="caption" color="onBrandVariant">
          {joinDetails(
            isHero && formatShortDate(summary.localDate),
            summary.teeName,
            formatHolesPlayed(summary),
          )}
        </Text>
      </Column>
      <Row gap="xs" align="baseline">
        <Text variant={isHero ? 'figureHero' : 'figureXLarge'} color="onBrand">
          {formatInteger(summary.gross)}
        </Text>
        {summary.toPar !== null && (
          <Text variant={isHero ? 'figure' : 'figureSmall'} color="onBrand">
            {formatToPar(summary.toPar)}
          </Text>
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  course: { maxWidth: '70%' },
});
