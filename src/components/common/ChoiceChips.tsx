import type { ReactElement } from 'react';

import { createThemedStyles, radii, sizes, spacing } from '@/theme';

import type { ChoiceProps } from './choices';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Wrapping pills, for more choices than a `SegmentedControl` holds. */
export function ChoiceChips<Value extends string | number>({
  label,
  choices,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label={label} gap="sm" isWrapping>
      {choices.map((choice) => {
        const isSelected = choice.value === value;
        return (
          <Touchable
            key={choice.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(choice.value)}
            style={[styles.chip, isSelected && styles.selectedChip]}
          >
            <Text variant="label" color={isSelected ? 'onPrimary' : 'onSurface'} align="center">
              {choice.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    borderWidth: sizes.hairline,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surfaceVariant,
  },
  selectedChip: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
