import { hasRating, type CourseCard, type CourseChange, type Tee } from '@tap-in/golf-rules';
import { useState, type ReactElement } from 'react';

import { Column, ConfirmSheet, ListRow, Sheet } from '@/components/common';
import { formatTee } from '@/components/courses/formatCourse';
import { TeeRatingSheet } from '@/components/courses/TeeRatingSheet';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { revertCourseChanges } from '@/store/courses/courseActions';
import { useListCourseChangesQuery } from '@/store/courses/courseQueries';
import { useAppDispatch } from '@/store/hooks';

interface TeeActionsSheetProps {
  course: CourseCard;
  tee: Tee;
  onClose: () => void;
}

export function TeeActionsSheet({ course, tee, onClose }: TeeActionsSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const [step, setStep] = useState<'menu' | 'rating' | 'revert'>('menu');
  const { data: changes = [] } = useListCourseChangesQuery(course.id);
  const isChangeOfTee = (change: CourseChange): boolean =>
    'teeId' in change && change.teeId === tee.id;

  function openScreen(name: 'RoundSetup' | 'CourseCardEditor'): void {
    onClose();
    navigation.navigate(name, { courseId: course.id, teeId: tee.id });
  }

  if (step === 'rating') return <TeeRatingSheet course={course} tee={tee} onClose={onClose} />;
  if (step === 'revert') {
    return (
      <ConfirmSheet
        title="Remove your changes?"
        message="This tee goes back to its original figures, or disappears if you added it. Rounds you've played stay as they are."
        confirmLabel="Remove changes"
        isDestructive
        onConfirm={() => dispatch(revertCourseChanges(course.id, isChangeOfTee))}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={formatTee(tee)} subtitle="Only you see your corrections." onClose={onClose}>
      <Column>
        <ListRow
          icon="golf"
          title="Play from these tees"
          onPress={() => openScreen('RoundSetup')}
        />
        <ListRow
          icon="pencil-outline"
          title={`${hasRating(tee) ? 'Correct' : 'Enter'} rating and slope`}
          onPress={() => setStep('rating')}
        />
        <ListRow
          icon="table-edit"
          title="Edit scorecard"
          subtitle="Par, stroke index and yardage"
          onPress={() => openScreen('CourseCardEditor')}
        />
        {changes.some(isChangeOfTee) && (
          <ListRow
            icon="undo-variant"
            title="Remove my changes"
            titleColor="error"
            onPress={() => setStep('revert')}
          />
        )}
      </Column>
    </Sheet>
  );
}
