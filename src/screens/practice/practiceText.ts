import type { PracticeSession } from '@tap-in/golf-rules';

import { formatShortDate } from '@/utils/formatDates';
import { joinDetails } from '@/utils/formatText';

/** "Dec 12 · 14 of 20 · 6 ft" */
export function describeSession(session: PracticeSession): string {
  return joinDetails(
    formatShortDate(session.localDate),
    `${session.successes} of ${session.attempts}`,
    session.puttDistanceFt !== null && `${session.puttDistanceFt} ft`,
  );
}
