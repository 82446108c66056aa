import { MIN_DIFFERENTIAL_COUNT, type HandicapRecord } from '@tap-in/golf-rules';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Card, Column, Icon, Row, Text } from '@/components/common';
import { createThemedStyles, radii, spacing } from '@/theme';

import { formatMissingScoreCount } from './handicapText';

export const NO_INDEX_TITLE = 'Index not yet established';

/** One circle for each differential that a first index needs. An unpaired nine fills half of one. */
export function IndexProgressSteps({ record }: { record: HandicapRecord }): ReactElement {
  const styles = useStyles();
  const differentialCount = record.entries.length;

  return (
    <Row
      accessible
      role="progressbar"
      aria-label={`${differentialCount} of ${MIN_DIFFERENTIAL_COUNT} scores`}
      gap="md"
      justify="center"
      style={styles.steps}
    >
      {Array.from({ length: MIN_DIFFERENTIAL_COUNT }, (_, index) =>
        index < differentialCount ? (
          <View key={index} style={[styles.step, styles.completeStep]}>
            <Icon name="check-bold" color="onPrimary" />
          </View>
        ) : (
          <View key={index} style={[styles.step, styles.pendingStep]}>
            {index === differentialCount && record.unpairedNine && <View style={styles.halfFill} />}
            <Text variant="figureSmall" color="onSurfaceVariant">
              {index + 1}
            </Text>
          </View>
        ),
      )}
    </Row>
  );
}

interface IndexProgressCardProps {
  record: HandicapRecord;
  /** The next steps, as buttons. */
  children: ReactNode;
}

export function IndexProgressCard({ record, children }: IndexProgressCardProps): ReactElement {
  return (
    <Card>
      <Column gap="md">
        <Column gap="xs">
          <Text role="heading" variant="title" align="center">
            {NO_INDEX_TITLE}
          </Text>
          <Text color="onSurfaceVariant" align="center">
            {formatMissingScoreCount(record.entries.length)} to go. A score is 18 rated holes, or
            two rated nines.
          </Text>
        </Column>
        <IndexProgressSteps record={record} />
        <Column gap="xs">{children}</Column>
      </Column>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  steps: { marginBottom: spacing.sm },
  step: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.pill,
  },
  completeStep: { backgroundColor: colors.primary },
  pendingStep: { borderWidth: 2, borderStyle: 'dashed', borderColor: colors.outline },
  halfFill: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: '50%',
    backgroundColor: colors.primaryContainer,
  },
}));
