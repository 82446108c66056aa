import { calculateShotDistances, type Shot, type ShotQuality } from '@tap-in/golf-rules';

import { joinDetails } from '@/utils/formatText';

export const SHOT_QUALITY_LABELS: Record<ShotQuality, string> = {
  good: 'Good',
  ok: 'OK',
  poor: 'Poor',
};

/** "243 yd · Good" for the shot at `index` of one hole's `shots`. */
export function describeShotResult(shots: readonly Shot[], index: number): string {
  const yards = calculateShotDistances(shots)[index] ?? null;
  const quality = shots[index]?.quality;
  return (
    joinDetails(yards !== null && `${yards} yd`, quality && SHOT_QUALITY_LABELS[quality]) ||
    'No distance'
  );
}
