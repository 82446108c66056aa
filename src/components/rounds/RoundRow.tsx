import type { RoundSummary } from '@tap-in/golf-rules';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/common';
import { CourseThumbnail } from '@/components/map/CourseThumbnail';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { formatShortDate, formatWeekdayDate } from '@/utils/formatDates';
import { joinDetails } from '@/utils/formatText';

import { formatHolesPlayed, type HolesPlayed } from './roundLabels';
import { ScoreChip } from './ScoreChip';

interface RoundRowProps {
  summary: HolesPlayed &
    Pick<
      RoundSummary,
      'id' | 'courseId' | 'courseName' | 'teeName' | 'localDate' | 'gross' | 'toPar'
    >;
  /** Replaces opening the golfer's own round summary. */
  onPress?: () => void;
  /** Leads with the date, for a list of rounds at one course. */
  isCourseHidden?: boolean;
}

export function RoundRow({ summary, onPress, isCourseHidden }: RoundRowProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ListRow
      title={isCourseHidden ? formatWeekdayDate(summary.localDate) : summary.courseName}
      subtitle={joinDetails(
        !isCourseHidden && formatShortDate(summary.localDate),
        summary.teeName,
        formatHolesPlayed(summary),
      )}
      leading={!isCourseHidden && <CourseThumbnail courseId={summary.courseId} />}
      trailing={<ScoreChip gross={summary.gross} toPar={summary.toPar} />}
      onPress={onPress ?? (() => navigation.navigate('RoundSummary', { roundId: summary.id }))}
    />
  );
}
