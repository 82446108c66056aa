import type { ComponentProps, ReactElement } from 'react';

import { Notice } from '@/components/common';

import type { PositionFailure } from './useCoarsePosition';

const NOTICES: Record<PositionFailure['reason'], ComponentProps<typeof Notice>> = {
  undetermined: {
    icon: 'map-marker-radius',
    title: 'Show courses near me',
    message: 'Allow location to sort by distance.',
  },
  denied: {
    icon: 'map-marker-off',
    tone: 'neutral',
    title: 'Location is off',
    message: 'Open Settings and allow it to see courses near you.',
  },
  unavailable: {
    icon: 'crosshairs-question',
    tone: 'neutral',
    title: "We couldn't find you",
    message: 'Check that location is on, then tap to try again.',
  },
};

export function LocationNotice({ failure }: { failure: PositionFailure }): ReactElement {
  return <Notice {...NOTICES[failure.reason]} onPress={failure.recover} />;
}
