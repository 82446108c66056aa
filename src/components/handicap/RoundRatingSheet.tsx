import {
  hasRating,
  resolveSnapshotTee,
  scaleRating,
  type NewRoundSetup,
  type RoundRating,
  type Tee,
  type TeeRating,
} from '@tap-in/golf-rules';
import { useState, type ReactElement } from 'react';

import { SwitchRow } from '@/components/common';
import { RatingSheet } from '@/components/courses/RatingSheet';
import { saveTee } from '@/store/courses/courseActions';
import { useGetCourseQuery } from '@/store/courses/courseQueries';
import { useAppDispatch } from '@/store/hooks';
import { formatTeeName } from '@/utils/formatGolf';
import { joinDetails } from '@/utils/formatText';

/** The round's figures, else those that its tee has by now, else blanks for the whole course. */
function getInitialValues(setup: NewRoundSetup, tee: Tee | null): TeeRating {
  const { rating, slope, holesPlayed } = setup;
  if (hasRating(setup)) return { rating, slope, ratedHoleCount: holesPlayed === '18' ? 18 : 9 };
  if (tee && hasRating(tee)) return tee;
  return { rating, slope, ratedHoleCount: holesPlayed === '9' ? 9 : 18 };
}

interface RoundRatingSheetProps {
  setup: NewRoundSetup;
  /** The sheet closes afterwards, unless this resolves to `false`. */
  onSave: (values: RoundRating) => Promise<boolean> | void;
  onClose: () => void;
}

/** Takes the rating and slope of one round, and offers to save them on its tee. */
export function RoundRatingSheet({
  setup,
  onSave,
  onClose,
}: RoundRatingSheetProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const { courseId, card } = setup;
  const { data: course, isLoading } = useGetCourseQuery(courseId);
  const [switchValue, setSwitchValue] = useState<boolean>();
  if (isLoading) return null;

  // The rating of two different nines belongs to the tee of neither.
  const isSingleCourse = card.every((hole) => hole.courseId === courseId);
  const tee = course && isSingleCourse ? resolveSnapshotTee(course, setup) : null;
  const isSavingToTee = tee !== null && (switchValue ?? !hasRating(tee));

  async function saveRating(values: TeeRating): Promise<boolean> {
    if ((await onSave(scaleRating(values, card.length))) === false) return false;
    return isSavingToTee ? dispatch(saveTee(courseId, { ...tee, ...values })) : true;
  }

  return (
    <RatingSheet
      subtitle={joinDetails(setup.courseName, formatTeeName(setup.teeName))}
      card={card}
      initialValues={getInitialValues(setup, tee)}
      onSave={saveRating}
      onClose={onClose}
    >
      {tee && (
        <SwitchRow
          title="Remember for these tees"
          subtitle="Your next rounds will use them too."
          isOn={isSavingToTee}
          onChange={setSwitchValue}
        />
      )}
    </RatingSheet>
  );
}
