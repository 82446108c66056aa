import { isGpsWeak } from '@tap-in/golf-rules';
import type { ReactElement } from 'react';

import { Notice } from '@/components/common';
import type { LocationReading } from '@/services/locationService';

import type { GpsAccessRequest } from './useGpsAccessRequest';

interface GpsNoticeProps {
  reading: LocationReading | null;
  accessRequest: GpsAccessRequest | null;
}

/** Says why a position can't be marked or may be off. Renders nothing for a good reading. */
export function GpsNotice({ reading, accessRequest }: GpsNoticeProps): ReactElement | null {
  if (accessRequest) {
    return (
      <Notice
        icon="crosshairs-gps"
        title={accessRequest.label}
        message="Tap-In needs your location to mark where you stand."
        onPress={accessRequest.onPress}
      />
    );
  }
  if (!reading) {
    return (
      <Notice
        icon="crosshairs-question"
        tone="neutral"
        title="Finding GPS"
        message="Step into the open, and check that your phone’s location is on."
      />
    );
  }
  if (!isGpsWeak(reading.accuracyMeters)) return null;
  return (
    <Notice
      icon="signal-cellular-1"
      tone="warning"
      message="You have weak GPS here. Give it a moment to settle."
    />
  );
}
