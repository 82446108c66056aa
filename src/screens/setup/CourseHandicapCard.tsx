import {
  calculateRoundCourseHandicap,
  calculateTotalPar,
  hasRating,
  type LayoutSnapshot,
  type ScoringSetup,
} from '@tap-in/golf-rules';
import { useState, type ReactElement } from 'react';

import { Card, Column, Icon, Row, Text } from '@/components/common';
import { useAppSelector } from '@/store/hooks';
import { selectHandicapIndex } from '@/store/rounds/roundSelectors';
import { formatCourseHandicap, formatHandicapIndex } from '@/utils/formatGolf';

import { CourseHandicapSheet } from './CourseHandicapSheet';
import { describeStrokes } from './describeStrokes';

function explainCourseHandicap(setup: ScoringSetup, courseHandicap: number | null): string {
  if (courseHandicap === null)
    return 'No index yet. If you know your course handicap, add it for net scores.';

  const strokes = describeStrokes(courseHandicap, setup.card.length);
  if (setup.handicapIndex === null)
    return `You ${courseHandicap < 0 ? 'give back' : 'get'} ${strokes}.`;

  const effect = courseHandicap < 0 ? 'gives back' : 'gives you';
  const sentence = `Your ${formatHandicapIndex(setup.handicapIndex)} index ${effect} ${strokes}.`;
  const isExact = hasRating(setup) && calculateTotalPar(setup.card) !== null;
  return isExact ? sentence : `${sentence} An estimate until rating and par are known.`;
}

interface CourseHandicapCardProps {
  snapshot: LayoutSnapshot;
  manualCourseHandicap: number | null;
  onManualChange: (courseHandicap: number | null) => void;
}

/** The course handicap from the index. A golfer without an index taps it to type one. */
export function CourseHandicapCard({
  snapshot,
  manualCourseHandicap,
  onManualChange,
}: CourseHandicapCardProps): ReactElement {
  const handicapIndex = useAppSelector(selectHandicapIndex);
  const [isEditing, setIsEditing] = useState(false);
  const setup = { ...snapshot, handicapIndex, manualCourseHandicap };
  const courseHandicap = calculateRoundCourseHandicap(setup);
  const isEditable = handicapIndex === null;

  return (
    <>
      <Card variant="brand" onPress={isEditable ? () => setIsEditing(true) : undefined}>
        <Row gap="md" aria-live="polite">
          <Column flex={1} gap="xxs">
            <Text variant="titleSmall" color="onBrand">
              Course handicap
            </Text>
            <Text variant="caption" color="onBrandVariant">
              {explainCourseHandicap(setup, courseHandicap)}
            </Text>
          </Column>
          {courseHandicap !== null && (
            <Text variant="figureXLarge" color="onBrand">
              {formatCourseHandicap(courseHandicap)}
            </Text>
          )}
          {isEditable && (
            <Icon
              name={courseHandicap === null ? 'plus-circle' : 'pencil'}
              size={courseHandicap === null ? 36 : 20}
              color="brandAccent"
            />
          )}
        </Row>
      </Card>
      {isEditing && (
        <CourseHandicapSheet
          holeCount={snapshot.card.length}
          initialValue={manualCourseHandicap}
          onSave={onManualChange}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
