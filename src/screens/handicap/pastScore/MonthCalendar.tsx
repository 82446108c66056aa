import {
  fromDateId,
  toDateId,
  useCalendar,
  type CalendarDayMetadata,
} from '@marceloterreiro/flash-calendar';
import type { LocalDate } from '@tap-in/golf-rules';
import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { startOfMonth } from 'date-fns/startOfMonth';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Column, IconButton, Row, Text, Touchable } from '@/components/common';
import { createThemedStyles, radii, sizes } from '@/theme';

const MAX_WEEK_COUNT = 6;

interface DayCellProps {
  day: CalendarDayMetadata;
  onPress: (date: LocalDate) => void;
}

function DayCell({ day, onPress }: DayCellProps): ReactElement {
  const styles = useStyles();
  if (day.isDifferentMonth) return <View style={styles.cell} />;

  const isSelected = day.state === 'active';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={format(day.date, 'EEEE, MMMM d')}
      disabled={day.isDisabled}
      onPress={() => onPress(day.id)}
      style={styles.cell}
    >
      <View style={[styles.day, day.isToday && styles.today, isSelected && styles.selectedDay]}>
        <Text variant="bodyStrong" color={isSelected ? 'onPrimary' : 'onSurface'}>
          {day.displayLabel}
        </Text>
      </View>
    </Touchable>
  );
}

interface MonthCalendarProps {
  value: LocalDate;
  maxDate: LocalDate;
  onChange: (date: LocalDate) => void;
}

/** Flash Calendar's month with the app's own cells, because the library's have no spoken date. */
export function MonthCalendar({ value, maxDate, onChange }: MonthCalendarProps): ReactElement {
  const styles = useStyles();
  const [month, setMonth] = useState(() => startOfMonth(fromDateId(value)));
  const nextMonth = addMonths(month, 1);
  const { calendarRowMonth, weekDaysList, weeksList } = useCalendar({
    calendarMonthId: toDateId(month),
    calendarMaxDateId: maxDate,
    calendarActiveDateRanges: [{ startId: value, endId: value }],
  });

  return (
    <Column gap="xs">
      <Row justify="space-between">
        <IconButton
          icon="chevron-left"
          label="Previous month"
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <Text variant="bodyStrong" aria-live="polite">
          {calendarRowMonth}
        </Text>
        <IconButton
          icon="chevron-right"
          label="Next month"
          isDisabled={toDateId(nextMonth) > maxDate}
          onPress={() => setMonth(nextMonth)}
        />
      </Row>
      <Row aria-hidden>
        {weekDaysList.map((weekday, index) => (
          <Column key={index} flex={1} align="center">
            <Text variant="micro" color="onSurfaceVariant">
              {weekday}
            </Text>
          </Column>
        ))}
      </Row>
      <View role="radiogroup" aria-label={calendarRowMonth} style={styles.weeks}>
        {weeksList.map((week, index) => (
          <Row key={index}>
            {week.map((day) => (
              <DayCell key={day.id} day={day} onPress={onChange} />
            ))}
          </Row>
        ))}
      </View>
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // A constant height keeps the month buttons under the thumb.
  weeks: { minHeight: MAX_WEEK_COUNT * sizes.touchTarget },
  cell: { flex: 1, minHeight: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  day: {
    minWidth: 42,
    minHeight: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  today: { backgroundColor: colors.primaryContainer },
  selectedDay: { backgroundColor: colors.primary },
}));
