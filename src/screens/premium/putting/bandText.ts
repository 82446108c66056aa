import { calculateSum, type PuttBand, type PuttingBand } from '@tap-in/golf-rules';

import { formatCount } from '@/utils/formatNumbers';

export function formatBand(band: PuttBand): string {
  return band.replace('-', '–');
}

export function formatHoleTotal(bands: readonly PuttingBand[]): string {
  return formatCount(calculateSum(bands.map(({ holeCount }) => holeCount)), 'hole');
}
