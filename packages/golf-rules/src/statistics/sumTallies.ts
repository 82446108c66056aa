import { createEmptyTallies, type HoleTallies } from '../scoring/holeTallies';

function addCounts<Key extends string>(
  totals: Record<Key, number>,
  counts: Record<Key, number>,
): void {
  for (const key in counts) totals[key] += counts[key];
}

export function sumTallies(rounds: readonly { tallies: HoleTallies }[]): HoleTallies {
  const totals = createEmptyTallies();
  for (const { tallies } of rounds) {
    addCounts(totals.scores, tallies.scores);
    addCounts(totals.strokesByPar[3], tallies.strokesByPar[3]);
    addCounts(totals.strokesByPar[4], tallies.strokesByPar[4]);
    addCounts(totals.strokesByPar[5], tallies.strokesByPar[5]);
    addCounts(totals.fairways, tallies.fairways);
    addCounts(totals.greens, tallies.greens);
    addCounts(totals.scrambles, tallies.scrambles);
    addCounts(totals.putts, tallies.putts);
    addCounts(totals.holesByPutts, tallies.holesByPutts);
  }
  return totals;
}
