import type { LocalDate } from '@tap-in/golf-rules';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { Column, Icon, Sheet, Text, Touchable } from '@/components/common';
import { createThemedStyles, radii, sizes, spacing } from '@/theme';
import { formatShortDate, getToday } from '@/utils/formatDates';

import { MonthCalendar } from './MonthCalendar';

interface DateFieldProps {
  label: string;
  value: LocalDate;
  onChange: (value: LocalDate) => void;
}

/** A date up to today, chosen on a calendar. */
export function DateField({ label, value, onChange }: DateFieldProps): ReactElement {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const today = getToday();
  const valueText = value === today ? 'Today' : formatShortDate(value);

  function openCalendar(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function selectDate(date: LocalDate): void {
    setIsOpen(false);
    onChange(date);
  }

  return (
    <Column flex={3} gap="xs">
      <Text variant="label">{label}</Text>
      <Touchable aria-label={`${label}: ${valueText}`} onPress={openCalendar} style={styles.field}>
        <Icon name="calendar-blank-outline" color="onSurfaceVariant" />
        <Text variant="bodyLarge" style={styles.value}>
          {valueText}
        </Text>
      </Touchable>
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <MonthCalendar value={value} maxDate={today} onChange={selectDate} />
        </Sheet>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderWidth: sizes.hairline,
    borderColor: colors.outline,
    borderRadius: radii.key,
    backgroundColor: colors.surface,
  },
  value: { flexShrink: 1 },
}));
