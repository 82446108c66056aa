import { isGpsWeak, type CourseChange, type GeoPoint } from '@tap-in/golf-rules';
import { useState, type ReactElement } from 'react';

import { Button, Column, Text } from '@/components/common';
import { GpsNotice } from '@/components/map/rangefinder/GpsNotice';
import { useGpsAccessRequest } from '@/components/map/rangefinder/useGpsAccessRequest';
import { useGpsTracking } from '@/components/map/rangefinder/useGpsTracking';
import { useHoleLayout } from '@/components/map/useHoleLayout';
import type { ScreenProps } from '@/navigation/routes';
import { revertCourseChanges, saveCourseChange } from '@/store/courses/courseActions';
import { useListCourseChangesQuery } from '@/store/courses/courseQueries';
import { selectGpsReading } from '@/store/gpsSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { showSnackbar } from '@/store/snackbarSlice';

import { MapPanel } from './MapPanel';
import { MapScreenLayout } from './MapScreenLayout';
import { useSatelliteView } from './useSatelliteView';

/** A weak reading is refused, because a wrong green is worse than none. */
function CurrentPositionButton({
  onPress,
}: {
  onPress: (position: GeoPoint) => void;
}): ReactElement {
  const reading = useAppSelector(selectGpsReading);
  const accessRequest = useGpsAccessRequest();
  if (!reading || isGpsWeak(reading.accuracyMeters))
    return <GpsNotice reading={reading} accessRequest={accessRequest} />;
  return (
    <Button
      label="I’m standing on it"
      icon="crosshairs-gps"
      onPress={() => onPress(reading.position)}
    />
  );
}

export function GreenPositionScreen({
  route,
  navigation,
}: ScreenProps<'GreenPosition'>): ReactElement {
  const { courseId, holeNumber } = route.params;
  const dispatch = useAppDispatch();
  const layout = useHoleLayout(courseId, holeNumber);
  const [tappedPoint, setTappedPoint] = useState<GeoPoint | null>(null);
  const { SatelliteMap } = useSatelliteView();
  const hasMap = Boolean(
    layout?.terrain ?? (SatelliteMap && (layout?.green ?? layout?.coursePosition)),
  );
  const isThisGreen = (change: CourseChange): boolean =>
    change.kind === 'green' && change.holeNumber === holeNumber;
  const isSetByGolfer = useListCourseChangesQuery(courseId).data?.some(isThisGreen);
  useGpsTracking();

  async function closeWhenSaved(saving: Promise<boolean>, message: string): Promise<void> {
    if (!(await saving) || !navigation.isFocused()) return;
    navigation.goBack();
    dispatch(showSnackbar(message));
  }

  function saveGreen(center: GeoPoint): void {
    void closeWhenSaved(
      dispatch(saveCourseChange(courseId, { kind: 'green', holeNumber, center })),
      'Green saved for every round here.',
    );
  }

  function revertGreen(): void {
    void closeWhenSaved(
      dispatch(revertCourseChanges(courseId, isThisGreen)),
      'Your green was removed.',
    );
  }

  return (
    <MapScreenLayout
      hole={{ number: holeNumber, par: null, yards: null, strokeIndex: null }}
      scene={layout && { layout, mode: 'locate', shots: [], tappedPoint }}
      onTap={setTappedPoint}
    >
      <MapPanel>
        <Column gap="xs">
          <Text role="heading" variant="titleSmall">
            Set the green
          </Text>
          <Text color="onSurfaceVariant">
            {hasMap
              ? 'Tap the middle of the green on the map, or stand on it.'
              : 'Stand in the middle of the green.'}{' '}
            You’ll get distances to it whenever you play here.
          </Text>
        </Column>
        {tappedPoint ? (
          <Button label="Save this spot" icon="flag" onPress={() => saveGreen(tappedPoint)} />
        ) : (
          <CurrentPositionButton onPress={saveGreen} />
        )}
        {isSetByGolfer && (
          <Button label="Remove the green I set" variant="text" onPress={revertGreen} />
        )}
      </MapPanel>
    </MapScreenLayout>
  );
}
