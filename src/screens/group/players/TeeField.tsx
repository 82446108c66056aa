import { buildTeeSnapshot, resolveSnapshotTee, type TeeSnapshot } from '@tap-in/golf-rules';
import type { ReactElement } from 'react';

import { TeePicker } from '@/components/courses/TeePicker';

import type { CourseLayout } from '../useCourseLayout';

interface TeeFieldProps {
  /** Without the course there are no other tees to offer. */
  layout: CourseLayout | null;
  value: TeeSnapshot;
  onChange: (tee: TeeSnapshot) => void;
}

export function TeeField({ layout, value, onChange }: TeeFieldProps): ReactElement | null {
  if (!layout) return null;
  return (
    <TeePicker
      course={layout.course}
      value={resolveSnapshotTee(layout.course, value)}
      onChange={(tee) => onChange(buildTeeSnapshot({ ...layout, tee }))}
    />
  );
}
