import type { LocalDate, Timestamp } from '@tap-in/golf-rules';
import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { parseISO } from 'date-fns/parseISO';

export function getLocalDate(timestamp: Timestamp): LocalDate {
  return format(timestamp, 'yyyy-MM-dd');
}

export function getToday(): LocalDate {
  return getLocalDate(Date.now());
}

function formatWithOptionalYear(value: LocalDate | Timestamp, pattern: string): string {
  const date = typeof value === 'string' ? parseISO(value) : value;
  return format(date, isThisYear(date) ? pattern : `${pattern}, yyyy`);
}

/** "Dec 12", with the year when it is not the current one. */
export function formatShortDate(value: LocalDate | Timestamp): string {
  return formatWithOptionalYear(value, 'MMM d');
}

/** "Sat, Dec 12", with the year when it is not the current one. */
export function formatWeekdayDate(value: LocalDate | Timestamp): string {
  return formatWithOptionalYear(value, 'EEE, MMM d');
}
