import type { Course } from '@tap-in/course-catalog';
import {
  findAdjacentHole,
  getCardHole,
  getDefaultTee,
  listCardHoles,
  type GeoPoint,
} from '@tap-in/golf-rules';
import { useState, type ReactElement } from 'react';

import { Column, DetailLayout, EmptyState, Text } from '@/components/common';
import { listHazards } from '@/components/map/holeLayout';
import { useHoleLayout } from '@/components/map/useHoleLayout';
import { useHoleState } from '@/components/map/useHoleState';
import type { ScreenProps } from '@/navigation/routes';
import { useGetCourseQuery } from '@/store/courses/courseQueries';
import { BLANK } from '@/utils/formatNumbers';

import { HoleStrip } from './HoleStrip';
import { MapPanel } from './MapPanel';
import { MapScreenLayout } from './MapScreenLayout';
import { TeeDistances } from './TeeDistances';
import { TeeYardages } from './TeeYardages';

function HolePreview({
  course,
  initialHoleNumber,
}: {
  course: Course;
  initialHoleNumber: number;
}): ReactElement {
  const [holeNumber, setHoleNumber] = useState(initialHoleNumber);
  const card = listCardHoles(course, getDefaultTee(course));
  const layout = useHoleLayout(course.id, holeNumber);
  const hazards = layout && listHazards(layout);
  const [tappedPoint, setTappedPoint] = useHoleState<GeoPoint>(String(holeNumber));

  return (
    <MapScreenLayout
      // The panel lists the yardage of every tee.
      hole={{ ...getCardHole(card, holeNumber), yards: null }}
      scene={layout && { layout, mode: 'preview', shots: [], tappedPoint, hazards }}
      card={layout && <TeeDistances layout={layout} />}
      onTap={layout?.terrain ? setTappedPoint : undefined}
      onHoleChange={(offset) => setHoleNumber(findAdjacentHole({ card }, holeNumber, offset))}
    >
      <MapPanel>
        <Column gap="xs">
          <Text variant="titleSmall" numberOfLines={1}>
            {course.name}
          </Text>
          <TeeYardages course={course} holeNumber={holeNumber} />
        </Column>
        <HoleStrip
          holes={card.map(({ number, par }) => ({
            number,
            spokenDetail: `par ${par ?? 'unknown'}`,
            detail: (
              <Text variant="micro" color="onSurfaceVariant">
                {par === null ? BLANK : `Par ${par}`}
              </Text>
            ),
          }))}
          selectedHoleNumber={holeNumber}
          onSelect={setHoleNumber}
        />
      </MapPanel>
    </MapScreenLayout>
  );
}

export function HolePreviewScreen({ route }: ScreenProps<'HolePreview'>): ReactElement {
  const { courseId, holeNumber } = route.params;
  const query = useGetCourseQuery(courseId);
  const course = query.currentData;
  if (course)
    return (
      <HolePreview
        key={`${courseId}/${holeNumber}`}
        course={course}
        initialHoleNumber={holeNumber}
      />
    );

  return (
    <DetailLayout title={`Hole ${holeNumber}`} query={query}>
      {course === null && (
        <EmptyState
          title="This course isn’t listed"
          message="Go back and search for it by name or town."
        />
      )}
    </DetailLayout>
  );
}
