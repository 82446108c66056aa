import { skipToken } from '@reduxjs/toolkit/query';
import type { Course } from '@tap-in/course-catalog';
import {
  buildLayoutSnapshot,
  getDefaultTee,
  MIN_DIFFERENTIAL_COUNT,
  type Round,
  type RoundSummary,
} from '@tap-in/golf-rules';
import { useState, type ReactElement } from 'react';

import { ChartCard } from '@/components/charts/ChartCard';
import {
  Button,
  DetailLayout,
  EmptyState,
  ListRow,
  QueryStatus,
  RowGroup,
} from '@/components/common';
import { CoursePickerSheet } from '@/components/courses/CoursePickerSheet';
import { MissingRatingNotice } from '@/components/courses/MissingRatingNotice';
import { TeePicker } from '@/components/courses/TeePicker';
import { TeeRatingSheet } from '@/components/courses/TeeRatingSheet';
import { usePreferredTeeId } from '@/components/courses/usePreferredTeeId';
import { CourseThumbnail } from '@/components/map/CourseThumbnail';
import { OutlookCard } from '@/components/premium/outlook/OutlookCard';
import { ProjectionTable } from '@/components/premium/outlook/ProjectionTable';
import { useOutlook } from '@/components/premium/outlook/useOutlook';
import { PremiumLock } from '@/components/premium/PremiumLock';
import { useRound } from '@/hooks/useRound';
import type { ScreenProps } from '@/navigation/routes';
import { useGetCourseQuery } from '@/store/courses/courseQueries';
import { useAppSelector } from '@/store/hooks';
import { selectOutlookRound } from '@/store/premium/premiumSelectors';
import { formatRatingAndSlope } from '@/utils/formatGolf';
import { joinDetails } from '@/utils/formatText';

interface TeeOutlookProps {
  course: Course;
  /** The latest rated round when it was on `course`. It supplies the tee and the second nine. */
  round: Round | null;
}

function TeeOutlook({ course, round }: TeeOutlookProps): ReactElement {
  const [selectedTeeId, setSelectedTeeId] = useState<string>();
  const [isRating, setIsRating] = useState(false);
  const preferredTeeId = usePreferredTeeId(course);
  const secondNine = useGetCourseQuery(round?.setup.card.at(-1)?.courseId ?? skipToken).currentData;
  const tee = getDefaultTee(course, selectedTeeId ?? round?.setup.teeId ?? preferredTeeId);
  const snapshot = buildLayoutSnapshot({ course, tee, holesPlayed: '18', secondNine });
  const outlook = useOutlook({ ...snapshot, holeCount: 18 });

  return (
    <>
      <TeePicker course={course} value={tee} onChange={({ id }) => setSelectedTeeId(id)} />
      {outlook ? (
        <>
          <OutlookCard outlook={outlook} subject={joinDetails(snapshot.courseName, tee.name)} />
          <ChartCard title="Your next 18 holes" sampleSize={formatRatingAndSlope(snapshot)}>
            <ProjectionTable outlook={outlook} />
          </ChartCard>
        </>
      ) : (
        <MissingRatingNotice teeName={tee.name} onPress={() => setIsRating(true)} />
      )}
      {isRating && <TeeRatingSheet course={course} tee={tee} onClose={() => setIsRating(false)} />}
    </>
  );
}

function CourseOutlook({ summary }: { summary: RoundSummary }): ReactElement {
  const [selection, setSelection] = useState({ id: summary.courseId, name: summary.courseName });
  const [isPicking, setIsPicking] = useState(false);
  const round = useRound(summary.id);
  const { currentData: course, error, refetch } = useGetCourseQuery(selection.id);

  return (
    <>
      <RowGroup>
        <ListRow
          title={selection.name}
          subtitle={course === null ? 'No longer listed. Choose another course' : 'Change course'}
          leading={<CourseThumbnail courseId={selection.id} size={44} />}
          onPress={() => setIsPicking(true)}
        />
      </RowGroup>
      <QueryStatus query={{ data: course, error, refetch }} shape="cards" />
      {course && round && (
        <TeeOutlook
          key={course.id}
          course={course}
          round={course.id === summary.courseId ? round : null}
        />
      )}
      {isPicking && (
        <CoursePickerSheet
          title="Where are you playing?"
          onSelect={setSelection}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

export function HandicapOutlookScreen({
  navigation,
}: ScreenProps<'HandicapOutlook'>): ReactElement {
  const summary = useAppSelector(selectOutlookRound);
  return (
    <DetailLayout title="Handicap outlook">
      <PremiumLock feature="handicapOutlook" variant="page">
        {summary ? (
          <CourseOutlook summary={summary} />
        ) : (
          <EmptyState
            title="Your index comes first"
            message={`Finish ${MIN_DIFFERENTIAL_COUNT} rated rounds, or add past scores, to see the score that lowers it on any course.`}
          >
            <Button label="Add past scores" onPress={() => navigation.navigate('AddPastScore')} />
          </EmptyState>
        )}
      </PremiumLock>
    </DetailLayout>
  );
}
