import {
  hasRating,
  isNineHoleCourse,
  listCardHoles,
  splitCourseName,
  type CourseScorecard,
  type Tee,
} from '@tap-in/golf-rules';
import type { ReactElement } from 'react';

import { saveTee } from '@/store/courses/courseActions';
import { useAppDispatch } from '@/store/hooks';
import { joinDetails } from '@/utils/formatText';

import { formatTee } from './formatCourse';
import { RatingSheet } from './RatingSheet';

interface TeeRatingSheetProps {
  course: CourseScorecard;
  tee: Tee;
  onClose: () => void;
}

/** Saves the rating and slope of `tee` as the golfer's own correction. */
export function TeeRatingSheet({ course, tee, onClose }: TeeRatingSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const courseHoleCount = isNineHoleCourse(course) ? 9 : 18;

  return (
    <RatingSheet
      subtitle={joinDetails(splitCourseName(course.name).shortName, formatTee(tee))}
      card={listCardHoles(course, tee, courseHoleCount)}
      initialValues={hasRating(tee) ? tee : { ...tee, ratedHoleCount: courseHoleCount }}
      onSave={(values) => dispatch(saveTee(course.id, { ...tee, ...values }))}
      onClose={onClose}
    />
  );
}
