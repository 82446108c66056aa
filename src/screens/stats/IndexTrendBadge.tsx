import type { IndexedEntry, LocalDate } from '@tap-in/golf-rules';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';

import { Badge } from '@/components/common';
import { formatDecimal } from '@/utils/formatNumbers';

/** The shortest unambiguous form: "Jan 3", "August" or "Aug 2024". */
function formatStartDate(localDate: LocalDate): string {
  const date = parseISO(localDate);
  const monthCount = differenceInCalendarMonths(Date.now(), date);
  if (monthCount === 0) return format(date, 'MMM d');
  return format(date, monthCount < 12 ? 'MMMM' : 'MMM yyyy');
}

export function IndexTrendBadge({ history }: { history: IndexedEntry[] }): ReactElement | null {
  const [firstEntry] = history;
  const latestEntry = history.at(-1);
  if (!firstEntry || !latestEntry || firstEntry.indexAfter === latestEntry.indexAfter) return null;

  const change = latestEntry.indexAfter - firstEntry.indexAfter;
  const label = `${formatDecimal(Math.abs(change))} since ${formatStartDate(firstEntry.localDate)}`;
  return <Badge tone="onBrand" icon={change < 0 ? 'arrow-down' : 'arrow-up'} label={label} />;
}
