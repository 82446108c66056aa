import {
  getTeeForGender,
  hasRating,
  isNineHoleCourse,
  listPlayableTees,
  type Tee,
} from '@tap-in/golf-rules';
import { useState, type ReactElement } from 'react';

import { Button, Row, RowGroup, Text } from '@/components/common';
import { AddTeeSheet } from '@/components/courses/AddTeeSheet';
import { GenderControl } from '@/components/courses/GenderControl';
import { MissingRatingNotice } from '@/components/courses/MissingRatingNotice';

import { TeeMenu, type TeeMenuPage } from './TeeMenu';
import { TeeRow } from './TeeRow';
import type { TeeTabProps } from './teeTabProps';

export function TeesTab({ course, tee, onTeeChange }: TeeTabProps): ReactElement {
  const [menuPage, setMenuPage] = useState<TeeMenuPage | null>(null);
  const [isAddingTee, setIsAddingTee] = useState(false);
  const tees = listPlayableTees(course, tee.gender);
  const hasDoubleLoopRating =
    isNineHoleCourse(course) &&
    tees.filter(hasRating).some(({ ratedHoleCount }) => ratedHoleCount === 18);

  function openActions(pressedTee: Tee): void {
    onTeeChange(pressedTee);
    setMenuPage('actions');
  }

  return (
    <>
      {!hasRating(tee) && (
        <MissingRatingNotice teeName={tee.name} onPress={() => setMenuPage('rating')} />
      )}
      <RowGroup>
        {tees.map((rowTee) => (
          <TeeRow
            key={rowTee.id}
            course={course}
            tee={rowTee}
            onPress={() => openActions(rowTee)}
          />
        ))}
      </RowGroup>
      {hasDoubleLoopRating && (
        <Text variant="caption" color="onSurfaceVariant" align="center">
          An 18-hole rating is for twice around. Nine holes use half of it.
        </Text>
      )}
      <Row justify="space-between" gap="sm" isWrapping>
        <GenderControl
          value={tee.gender}
          onChange={(gender) => onTeeChange(getTeeForGender(course, tee, gender))}
        />
        <Button label="Add a tee" icon="plus" variant="text" onPress={() => setIsAddingTee(true)} />
      </Row>
      {menuPage && <TeeMenu course={course} tee={tee} page={menuPage} onPageChange={setMenuPage} />}
      {isAddingTee && (
        <AddTeeSheet
          course={course}
          initialGender={tee.gender}
          onAdded={onTeeChange}
          onClose={() => setIsAddingTee(false)}
        />
      )}
    </>
  );
}
