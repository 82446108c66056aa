import type { LocalDate, Timestamp } from '@tap-in/golf-rules';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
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

/** "Just now", "5 min ago", "2 h ago", "Yesterday", "3 days ago", and the date after a week. */
export function formatTimeAgo(timestamp: Timestamp, now: Timestamp): string {
  const minuteCount = differenceInMinutes(now, timestamp);
  const hourCount = differenceInHours(now, timestamp);
  const dayCount = differenceInCalendarDays(now, timestamp);
  if (minuteCount < 1) return 'Just now';
  if (hourCount < 1) return `${minuteCount} min ago`;
  if (hourCount < 24) return `${hourCount} h ago`;
  if (dayCount <= 1) return 'Yesterday';
  return dayCount < 7 ? `${dayCount} days ago` : formatShortDate(timestamp);
}

/** "Sat, Dec 12", with the year when it is not the current one. */
export function formatWeekdayDate(value: LocalDate | Timestamp): string {
  return formatWithOptionalYear(value, 'EEE, MMM d');
}
