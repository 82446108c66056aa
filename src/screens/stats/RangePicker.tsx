import { STATISTICS_RANGES, type StatisticsRange } from '@tap-in/golf-rules';
import { useState, type ReactElement } from 'react';

import { ChoiceSheet, Icon, Row, Text, Touchable } from '@/components/common';
import { createThemedStyles, radii, sizes, spacing } from '@/theme';

const RANGE_LABELS: Record<StatisticsRange, string> = {
  last5: 'Last 5 rounds',
  last20: 'Last 20 rounds',
  thisYear: 'This year',
  all: 'All rounds',
};

const RANGE_CHOICES = STATISTICS_RANGES.map((value) => ({ value, label: RANGE_LABELS[value] }));

interface RangePickerProps {
  value: StatisticsRange;
  onChange: (range: StatisticsRange) => void;
}

export function RangePicker({ value, onChange }: RangePickerProps): ReactElement {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Touchable
        aria-label={`Showing ${RANGE_LABELS[value]}`}
        onPress={() => setIsOpen(true)}
        style={styles.touchTarget}
      >
        <Row gap="xs" style={styles.pill}>
          <Text variant="label" color="onPrimaryContainer">
            {RANGE_LABELS[value]}
          </Text>
          <Icon name="chevron-down" size={20} color="onPrimaryContainer" />
        </Row>
      </Touchable>
      {isOpen && (
        <ChoiceSheet
          label="Show stats for"
          choices={RANGE_CHOICES}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  touchTarget: { minHeight: sizes.touchTarget, justifyContent: 'center', marginRight: spacing.sm },
  pill: {
    paddingVertical: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.primaryContainer,
  },
}));
