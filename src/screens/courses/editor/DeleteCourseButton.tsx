import type { Course } from '@tap-in/course-catalog';
import { useState, type ReactElement } from 'react';

import { Button, ConfirmSheet } from '@/components/common';

interface DeleteCourseButtonProps {
  course: Course;
  onConfirm: () => void;
}

export function DeleteCourseButton({ course, onConfirm }: DeleteCourseButtonProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label="Delete this course"
        variant="dangerText"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title="Delete this course?"
          message={`${course.name} and its tees and scorecard will be deleted. Rounds you've played there stay.`}
          confirmLabel="Delete course"
          isDestructive
          onConfirm={onConfirm}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
