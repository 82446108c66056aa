import {
  calculateTotalPar,
  hasRating,
  isNineHoleCourse,
  listCardHoles,
  splitCourseName,
  type CourseCard,
  type Tee,
} from '@tap-in/golf-rules';
import { useState, type ReactElement } from 'react';

import { SegmentedControl, type Choice } from '@/components/common';
import { saveCourseChange } from '@/store/courses/courseActions';
import { useAppDispatch } from '@/store/hooks';
import { joinDetails } from '@/utils/formatText';

import { formatTee } from './formatCourse';
import type { RatingAndSlope } from './ratingSchema';
import { RatingSheet } from './RatingSheet';

/** The scorecard of a nine-hole course may print either rating. */
const RATED_HOLE_CHOICES: Choice<9 | 18>[] = [
  { value: 9, label: '9-hole rating' },
  { value: 18, label: '18-hole rating' },
];

interface TeeRatingSheetProps {
  course: CourseCard;
  tee: Tee;
  onClose: () => void;
}

/** Saves the rating and slope of `tee` as the golfer's own correction. */
export function TeeRatingSheet({ course, tee, onClose }: TeeRatingSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const courseHoleCount = isNineHoleCourse(course) ? 9 : 18;
  const [ratedHoleCount, setRatedHoleCount] = useState(
    hasRating(tee) ? tee.ratedHoleCount : courseHoleCount,
  );

  function saveRating(values: RatingAndSlope): Promise<boolean> {
    const { id: teeId, name, gender } = tee;
    return dispatch(
      saveCourseChange(course.id, { kind: 'tee', teeId, name, gender, ratedHoleCount, ...values }),
    );
  }

  return (
    <RatingSheet
      subtitle={joinDetails(splitCourseName(course.name).shortName, formatTee(tee))}
      par={calculateTotalPar(listCardHoles(course, tee, ratedHoleCount))}
      holeCount={ratedHoleCount}
      initialRating={tee.rating}
      initialSlope={tee.slope}
      onSave={saveRating}
      onClose={onClose}
    >
      {(courseHoleCount === 9 || tee.ratedHoleCount === 9) && (
        <SegmentedControl
          label="Holes rated"
          choices={RATED_HOLE_CHOICES}
          value={ratedHoleCount}
          onChange={setRatedHoleCount}
        />
      )}
    </RatingSheet>
  );
}
