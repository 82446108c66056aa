import {
  calculateTeeYards,
  calculateTotalPar,
  listCardHoles,
  type CourseScorecard,
  type Tee,
} from '@tap-in/golf-rules';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row, TeeMarker, Text, Touchable } from '@/components/common';
import { Yardage } from '@/components/courses/Yardage';
import { sizes, spacing } from '@/theme';
import { formatRatingAndSlope } from '@/utils/formatGolf';
import { joinDetails } from '@/utils/formatText';

interface TeeRowProps {
  course: CourseScorecard;
  tee: Tee;
  onPress: () => void;
}

export function TeeRow({ course, tee, onPress }: TeeRowProps): ReactElement {
  const par = calculateTotalPar(listCardHoles(course, tee));
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      <TeeMarker teeName={tee.name} />
      <Row flex={1} justify="space-between" isWrapping style={styles.text}>
        <Text variant="bodyStrong">{tee.name}</Text>
        <Text variant="caption" color="onSurfaceVariant">
          {joinDetails(par !== null && `Par ${par}`, formatRatingAndSlope(tee))}
        </Text>
      </Row>
      <Column align="flex-end" style={styles.yardage}>
        <Yardage yards={calculateTeeYards(course, tee)} />
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: { columnGap: spacing.sm },
  yardage: { minWidth: 68 },
});
