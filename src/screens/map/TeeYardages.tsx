import type { Course } from '@tap-in/course-catalog';
import { listPlayableTees } from '@tap-in/golf-rules';
import type { ReactElement } from 'react';

import { Row, TeeMarker, Text } from '@/components/common';
import { HorizontalScroller } from '@/components/map/HorizontalScroller';

export function TeeYardages({
  course,
  holeNumber,
}: {
  course: Course;
  holeNumber: number;
}): ReactElement | null {
  const yardages = listPlayableTees(course, 'men')
    .map(({ id, name, holeYards }) => ({ id, name, yards: holeYards[holeNumber - 1] }))
    .filter(({ yards }) => yards);
  if (yardages.length === 0) return null;

  return (
    <HorizontalScroller gap="lg">
      {yardages.map(({ id, name, yards }) => (
        <Row key={id} accessible role="group" aria-label={`${name} tees: ${yards} yards`} gap="xs">
          <TeeMarker teeName={name} />
          <Text variant="caption" color="onSurfaceVariant">
            {name}
          </Text>
          <Text variant="figureTiny">{yards}</Text>
        </Row>
      ))}
    </HorizontalScroller>
  );
}
