import { hasRating, type CourseScorecard, type CourseChange, type Tee } from '@tap-in/golf-rules';
import type { ReactElement } from 'react';

import { ActionSheet, ConfirmSheet } from '@/components/common';
import { formatTee } from '@/components/courses/formatCourse';
import { TeeRatingSheet } from '@/components/courses/TeeRatingSheet';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { revertCourseChanges } from '@/store/courses/courseActions';
import { useListCourseChangesQuery } from '@/store/courses/courseQueries';
import { useAppDispatch } from '@/store/hooks';

export type TeeMenuPage = 'actions' | 'rating' | 'revert';

interface TeeMenuProps {
  course: CourseScorecard;
  tee: Tee;
  page: TeeMenuPage;
  /** `null` closes the menu. */
  onPageChange: (page: TeeMenuPage | null) => void;
}

/** The menu of a tee and the sheets that it leads to. */
export function TeeMenu({ course, tee, page, onPageChange }: TeeMenuProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { data: changes = [] } = useListCourseChangesQuery(course.id);
  const routeParams = { courseId: course.id, teeId: tee.id };
  const closeMenu = (): void => onPageChange(null);
  const isChangeOfTee = (change: CourseChange): boolean =>
    'teeId' in change && change.teeId === tee.id;

  if (page === 'rating') return <TeeRatingSheet course={course} tee={tee} onClose={closeMenu} />;

  if (page === 'revert') {
    return (
      <ConfirmSheet
        title="Remove your changes?"
        message="This tee goes back to its original figures, or disappears if you added it. Rounds you've played stay as they are."
        confirmLabel="Remove changes"
        isDestructive
        onConfirm={() => dispatch(revertCourseChanges(course.id, isChangeOfTee))}
        onClose={closeMenu}
      />
    );
  }

  return (
    <ActionSheet
      title={formatTee(tee)}
      subtitle="Only you see your corrections."
      onClose={closeMenu}
      actions={[
        {
          label: 'Play from these tees',
          icon: 'golf',
          onPress: () => navigation.navigate('RoundSetup', routeParams),
        },
        {
          label: `${hasRating(tee) ? 'Correct' : 'Enter'} rating and slope`,
          icon: 'pencil-outline',
          onPress: () => onPageChange('rating'),
        },
        {
          label: 'Edit scorecard',
          description: 'Par, stroke index and yardage',
          icon: 'table-edit',
          onPress: () => navigation.navigate('CourseCardEditor', routeParams),
        },
        {
          label: 'Remove my changes',
          icon: 'undo-variant',
          isDestructive: true,
          isHidden: !changes.some(isChangeOfTee),
          onPress: () => onPageChange('revert'),
        },
      ]}
    />
  );
}
