import { buildTeeSnapshot, resolveSnapshotTee, type TeeSnapshot } from '@tap-in/golf-rules';
import type { ReactElement } from 'react';

import { ListRow, RowGroup } from '@/components/common';
import { formatTee } from '@/components/courses/formatCourse';
import { TeePicker } from '@/components/courses/TeePicker';
import { formatRatingAndSlope } from '@/utils/formatGolf';

import type { CourseLayout } from '../useCourseLayout';

interface TeeFieldProps {
  /** Without the course there are no other tees to offer. */
  layout: CourseLayout | null;
  value: TeeSnapshot;
  onChange: (tee: TeeSnapshot) => void;
}

export function TeeField({ layout, value, onChange }: TeeFieldProps): ReactElement {
  if (!layout) {
    return (
      <RowGroup>
        <ListRow
          title={formatTee({ name: value.teeName, gender: value.gender })}
          value={formatRatingAndSlope(value)}
        />
      </RowGroup>
    );
  }
  return (
    <TeePicker
      course={layout.course}
      value={resolveSnapshotTee(layout.course, value)}
      onChange={(tee) => onChange(buildTeeSnapshot({ ...layout, tee }))}
    />
  );
}
