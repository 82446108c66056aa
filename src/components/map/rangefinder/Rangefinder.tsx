import { calculateGreenDistances, isGpsWeak, isWithinRange, type Green } from '@tap-in/golf-rules';
import { useState, type ReactElement } from 'react';

import type { LocationReading } from '@/services/locationService';
import { selectGpsReading } from '@/store/gpsSlice';
import { useAppSelector } from '@/store/hooks';

import { DistanceCard, type DistanceStatus } from './DistanceCard';
import { HazardSheet } from './HazardSheet';
import { MissingGreenCard } from './MissingGreenCard';
import { useGpsAccessRequest } from './useGpsAccessRequest';
import type { HoleLayout } from '../holeLayout';

function getReadingStatus(reading: LocationReading | null, green: Green): DistanceStatus | null {
  if (!reading) return { icon: 'crosshairs-question', text: 'Finding GPS' };
  if (isGpsWeak(reading.accuracyMeters)) return { icon: 'signal-cellular-1', text: 'weak GPS' };
  return isWithinRange(reading.position, green.center)
    ? null
    : { icon: 'map-marker-distance', text: 'Far from this hole' };
}

interface RangefinderProps {
  layout: HoleLayout;
  isCompact?: boolean;
}

/** The live distances to the green. Its screen calls `useGpsTracking`. */
export function Rangefinder({ layout, isCompact }: RangefinderProps): ReactElement {
  const reading = useAppSelector(selectGpsReading);
  const accessRequest = useGpsAccessRequest();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { green } = layout;

  if (accessRequest) {
    const status = { icon: 'crosshairs-gps', text: accessRequest.label, isAction: true } as const;
    return (
      <DistanceCard
        distances={null}
        status={status}
        isCompact={isCompact}
        onPress={accessRequest.onPress}
      />
    );
  }
  if (!green) return <MissingGreenCard layout={layout} />;

  const position =
    reading && isWithinRange(reading.position, green.center) ? reading.position : null;
  return (
    <>
      <DistanceCard
        distances={position && calculateGreenDistances(position, green)}
        status={getReadingStatus(reading, green)}
        isCompact={isCompact}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <HazardSheet layout={layout} position={position} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
