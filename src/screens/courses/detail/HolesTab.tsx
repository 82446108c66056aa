import { calculateTotalPar, getDefaultTee, listCardHoles, type CardHole } from '@tap-in/golf-rules';
import { useState, type ReactElement } from 'react';

import { Button, ChoiceSheet, ListRow, Notice, Row, RowGroup } from '@/components/common';
import { listTeeChoices } from '@/components/courses/formatCourse';
import { HoleCountPrompt } from '@/components/courses/HoleCountPrompt';
import { Yardage } from '@/components/courses/Yardage';
import { CourseThumbnail } from '@/components/map/CourseThumbnail';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { formatTeeName } from '@/utils/formatGolf';
import { joinDetails } from '@/utils/formatText';

import type { TeeTabProps } from './teeTabProps';

function HoleRow({ hole }: { hole: CardHole }): ReactElement {
  const navigation = useAppNavigation();
  const { courseId, number: holeNumber, par, strokeIndex, yards } = hole;
  return (
    <ListRow
      leading={<CourseThumbnail courseId={courseId} holeNumber={holeNumber} />}
      title={`Hole ${holeNumber}`}
      subtitle={joinDetails(
        par === null ? 'Par not set' : `Par ${par}`,
        strokeIndex !== null && `Stroke index ${strokeIndex}`,
      )}
      trailing={yards === null ? undefined : <Yardage yards={yards} />}
      onPress={() => navigation.navigate('HolePreview', { courseId, holeNumber })}
    />
  );
}

export function HolesTab({ course, tee, onTeeChange }: TeeTabProps): ReactElement {
  const navigation = useAppNavigation();
  const [isChoosingTee, setIsChoosingTee] = useState(false);
  const holes = listCardHoles(course, tee);

  return (
    <>
      <Row justify="space-between" isWrapping>
        <Button
          label={formatTeeName(tee.name)}
          trailingIcon="chevron-down"
          variant="outlined"
          isCompact
          onPress={() => setIsChoosingTee(true)}
        />
        <Button
          label="Edit scorecard"
          icon="pencil-outline"
          variant="text"
          onPress={() =>
            navigation.navigate('CourseCardEditor', { courseId: course.id, teeId: tee.id })
          }
        />
      </Row>
      <HoleCountPrompt course={course} />
      {calculateTotalPar(holes) === null && (
        <Notice
          icon="information-outline"
          message="Where par is missing, we ask as you play and remember it."
        />
      )}
      <RowGroup>
        {holes.map((hole) => (
          <HoleRow key={hole.number} hole={hole} />
        ))}
      </RowGroup>
      {isChoosingTee && (
        <ChoiceSheet
          label="Tee"
          choices={listTeeChoices(course, tee.gender)}
          value={tee.id}
          onChange={(teeId) => onTeeChange(getDefaultTee(course, teeId))}
          onClose={() => setIsChoosingTee(false)}
        />
      )}
    </>
  );
}
