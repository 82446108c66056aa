import {
  calculateDistanceYards,
  getHoleScore,
  isGpsWeak,
  LIMITS,
  type Shot,
  type ShotQuality,
} from '@tap-in/golf-rules';
import { randomUUID } from 'expo-crypto';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useState, type ReactElement } from 'react';

import { Button, Notice, Sheet } from '@/components/common';
import type { LocationReading } from '@/services/locationService';
import { selectGpsReading } from '@/store/gpsSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { saveHoleShot } from '@/store/rounds/shotActions';

import { EditShotSheet, type ShotSheetProps } from './EditShotSheet';
import { ShotChips } from './ShotChips';
import { ClubKeys, QualityField } from './shotFields';
import { GpsNotice } from '../rangefinder/GpsNotice';
import { useGpsAccessRequest } from '../rangefinder/useGpsAccessRequest';

/** Keeps the first good reading, so that the golfer can walk on before picking the club. */
function useMarkedReading(): LocationReading | null {
  const [markedReading, setMarkedReading] = useState<LocationReading | null>(null);
  const reading = useAppSelector((state) => markedReading ?? selectGpsReading(state));
  if (!markedReading && reading && !isGpsWeak(reading.accuracyMeters)) setMarkedReading(reading);
  return reading;
}

/** Pressing a club saves the shot and closes the sheet. */
export function MarkShotSheet({ round, holeNumber, onClose }: ShotSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const reading = useMarkedReading();
  const accessRequest = useGpsAccessRequest();
  // One id per opening, so that a double tap on a club saves one shot.
  const [newShotId] = useState(() => randomUUID());
  const [quality, setQuality] = useState<ShotQuality | null>(null);
  const [editedShotId, setEditedShotId] = useState<string | null>(null);
  const { shots } = getHoleScore(round, holeNumber);
  const lastShot = shots.at(-1);
  const isHoleFull = shots.length >= LIMITS.shotsPerHole.max;

  function saveAndClose(shot: Shot): void {
    onClose();
    void impactAsync(ImpactFeedbackStyle.Light);
    void dispatch(saveHoleShot(round.id, holeNumber, shot));
  }

  if (editedShotId) {
    return (
      <EditShotSheet
        round={round}
        holeNumber={holeNumber}
        shotId={editedShotId}
        onClose={() => setEditedShotId(null)}
      />
    );
  }

  return (
    <Sheet
      title={`Mark shot ${shots.length + 1}`}
      subtitle="Stand at your ball and tap the club."
      onClose={onClose}
    >
      <GpsNotice reading={reading} accessRequest={accessRequest} />
      {isHoleFull && (
        <Notice
          icon="information-outline"
          tone="neutral"
          message={`A hole holds ${LIMITS.shotsPerHole.max} shots. Remove one to mark another.`}
        />
      )}
      {lastShot && <ShotChips shots={shots} onSelect={setEditedShotId} />}
      {reading && lastShot && !lastShot.finish && (
        <Button
          label={`Ball finished here · ${calculateDistanceYards(lastShot.start, reading.position)} yd`}
          icon="map-marker-check"
          variant="tonal"
          isCompact
          onPress={() => saveAndClose({ ...lastShot, finish: reading.position })}
        />
      )}
      <QualityField value={quality} onChange={setQuality} />
      <ClubKeys
        isDisabled={!reading || isHoleFull}
        onChange={(club) =>
          reading &&
          saveAndClose({ id: newShotId, start: reading.position, finish: null, club, quality })
        }
      />
    </Sheet>
  );
}
