import {
  buildRoundSetup,
  calculateTotalPar,
  hasRating,
  resolveTee,
  type NewRoundSetup,
} from '@tap-in/golf-rules';
import { useState, type ReactElement } from 'react';

import { SwitchRow } from '@/components/common';
import type { RatingAndSlope } from '@/components/courses/ratingSchema';
import { RatingSheet } from '@/components/courses/RatingSheet';
import { saveCourseChange } from '@/store/courses/courseActions';
import { useGetCourseQuery } from '@/store/courses/courseQueries';
import { useAppDispatch } from '@/store/hooks';
import { joinDetails } from '@/utils/formatText';

interface RoundRatingSheetProps {
  setup: NewRoundSetup;
  /** The sheet closes afterwards, unless this returns or resolves to `false`. */
  onSave: (values: RatingAndSlope) => unknown;
  onClose: () => void;
}

/** Takes the rating and slope of one round, and offers to save them on its tee. */
export function RoundRatingSheet({
  setup,
  onSave,
  onClose,
}: RoundRatingSheetProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const { courseId, teeId, teeName: name, gender, card } = setup;
  const { data: course, isLoading } = useGetCourseQuery(courseId);
  const [switchValue, setSwitchValue] = useState<boolean>();
  if (isLoading) return null;

  const holeCount = card.length === 9 ? 9 : 18;
  // The rating of two different nines belongs to the tee of neither.
  const isSingleCourse = card.every((hole) => hole.courseId === courseId);
  const tee = course && isSingleCourse ? resolveTee(course, { id: teeId, name, gender }) : null;
  const isSavingToTee = tee !== null && (switchValue ?? !hasRating(tee));
  const initialValues =
    course && tee && !hasRating(setup) ? buildRoundSetup({ ...setup, course, tee }) : setup;

  async function saveRating(values: RatingAndSlope): Promise<boolean> {
    if ((await onSave(values)) === false) return false;
    if (!isSavingToTee) return true;
    return dispatch(
      saveCourseChange(courseId, {
        kind: 'tee',
        teeId,
        name,
        gender,
        ratedHoleCount: holeCount,
        ...values,
      }),
    );
  }

  return (
    <RatingSheet
      subtitle={joinDetails(setup.courseName, name)}
      par={calculateTotalPar(card)}
      holeCount={holeCount}
      initialRating={initialValues.rating}
      initialSlope={initialValues.slope}
      onSave={saveRating}
      onClose={onClose}
    >
      {tee && (
        <SwitchRow
          title={`Save for the ${name} tee`}
          subtitle="Your next rounds from it will use these too."
          isOn={isSavingToTee}
          onChange={setSwitchValue}
        />
      )}
    </RatingSheet>
  );
}
