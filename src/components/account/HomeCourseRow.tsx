import { skipToken } from '@reduxjs/toolkit/query';
import { useState, type ReactElement } from 'react';

import { IconButton, ListRow } from '@/components/common';
import { CoursePickerSheet } from '@/components/courses/CoursePickerSheet';
import { useGetCourseQuery } from '@/store/courses/courseQueries';

interface HomeCourseRowProps {
  courseId: string | null;
  onChange: (courseId: string | null) => void;
}

export function HomeCourseRow({ courseId, onChange }: HomeCourseRowProps): ReactElement {
  const course = useGetCourseQuery(courseId ?? skipToken).currentData;
  const [isPicking, setIsPicking] = useState(false);

  return (
    <>
      <ListRow
        icon="home-outline"
        title="Home course"
        subtitle={courseId === null ? 'Choose where you play most' : course?.name}
        actions={
          courseId !== null && (
            <IconButton
              icon="close"
              label="Remove home course"
              color="onSurfaceVariant"
              onPress={() => onChange(null)}
            />
          )
        }
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <CoursePickerSheet
          title="Home course"
          onSelect={({ id }) => onChange(id)}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
