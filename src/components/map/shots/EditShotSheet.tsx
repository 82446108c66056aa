import { getHoleScore, type Round, type Shot } from '@tap-in/golf-rules';
import { useState, type ReactElement } from 'react';

import { Button, Column, ConfirmSheet, Row, Sheet } from '@/components/common';
import { useAppDispatch } from '@/store/hooks';
import { removeHoleShot, saveHoleShot } from '@/store/rounds/shotActions';

import { ClubKeys, QualityField } from './shotFields';
import { describeShotResult } from './shotLabels';

export interface ShotSheetProps {
  round: Round;
  holeNumber: number;
  onClose: () => void;
}

/** Saves each change at once. */
export function EditShotSheet({
  round,
  holeNumber,
  shotId,
  onClose,
}: ShotSheetProps & { shotId: string }): ReactElement | null {
  const dispatch = useAppDispatch();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const { shots } = getHoleScore(round, holeNumber);
  const index = shots.findIndex(({ id }) => id === shotId);
  const shot = shots[index];
  if (!shot) return null;

  const saveChanges = (changes: Partial<Shot>): void =>
    void dispatch(saveHoleShot(round.id, holeNumber, { ...shot, ...changes }));

  if (isConfirmingRemoval) {
    return (
      <ConfirmSheet
        title={`Remove shot ${index + 1}?`}
        message="Its mark comes off the map. Your score stays the same."
        confirmLabel="Remove shot"
        isDestructive
        onConfirm={() => {
          onClose();
          void dispatch(removeHoleShot(round.id, holeNumber, shotId));
        }}
        onClose={() => setIsConfirmingRemoval(false)}
      />
    );
  }

  return (
    <Sheet
      title={`Edit shot ${index + 1}`}
      subtitle={describeShotResult(shots, index)}
      onClose={onClose}
      footer={
        <Row gap="sm">
          <Button
            label="Remove"
            variant="dangerText"
            onPress={() => setIsConfirmingRemoval(true)}
          />
          <Column flex={1}>
            <Button label="Done" onPress={onClose} />
          </Column>
        </Row>
      }
    >
      <QualityField value={shot.quality} onChange={(quality) => saveChanges({ quality })} />
      <ClubKeys value={shot.club} onChange={(club) => saveChanges({ club })} />
      {shot.finish && (
        <Button
          label="Clear where the ball finished"
          variant="text"
          onPress={() => saveChanges({ finish: null })}
        />
      )}
    </Sheet>
  );
}
