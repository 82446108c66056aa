import { describe, expect, it } from 'vitest';

import { calculateHandicapRecord } from './handicapRecord';
import { findIndexChange, listIndexHistory } from './indexChange';
import { buildRoundSeries } from '../../test';
import { summarizeRound } from '../round/summary';

/** On a tee rated 72.0/113, a differential is the score minus 72. */
function buildRecord(differentials: number[]) {
  const options = differentials.map((differential) => ({ gross: 72 + differential, slope: 113 }));
  const rounds = buildRoundSeries(options);
  return { rounds, record: calculateHandicapRecord(rounds.map(summarizeRound)) };
}

const ONE_TO_TWENTY = Array.from({ length: 20 }, (_, index) => index + 1);

describe('findIndexChange', () => {
  it('names the counted entry that a better one displaced', () => {
    const { rounds, record } = buildRecord([...[...ONE_TO_TWENTY].reverse(), 0]);

    const change = findIndexChange(record, rounds.at(-1)!.id);

    expect(change).toMatchObject({
      entry: { indexBefore: 4.5, indexAfter: 3.5 },
      displacedEntry: { differential: 8 },
      droppedEntry: null,
      promotedEntry: null,
      hasRuleChanged: false,
    });
  });

  it('names the counted entry that left the window, and the one promoted', () => {
    const { rounds, record } = buildRecord([...ONE_TO_TWENTY, 25]);

    const change = findIndexChange(record, rounds.at(-1)!.id);

    expect(change).toMatchObject({
      entry: { indexBefore: 4.5, indexAfter: 5.5 },
      displacedEntry: null,
      droppedEntry: { differential: 1 },
      promotedEntry: { differential: 9 },
    });
  });

  it('reports a new row of the short-record table', () => {
    const { rounds, record } = buildRecord([15, 12, 18, 20]);

    const change = findIndexChange(record, rounds[3]!.id);

    expect(change).toMatchObject({ hasRuleChanged: true, rule: { usedCount: 1, adjustment: -1 } });
  });

  it('uses the record as it stood on the date of an earlier round', () => {
    const { rounds, record } = buildRecord([15, 18, 12, 5]);

    const change = findIndexChange(record, rounds[2]!.id);

    expect(change).toMatchObject({
      isLatest: false,
      differentialCount: 3,
      countedEntries: [{ differential: 12, isCounted: false }],
    });
  });

  it('returns null for a round outside the record', () => {
    const { record } = buildRecord([15, 12, 18]);

    expect(findIndexChange(record, 'unknown-id')).toBeNull();
  });
});

describe('listIndexHistory', () => {
  it('starts at the first index', () => {
    const { record } = buildRecord([15, 12, 18, 20]);

    const history = listIndexHistory(record.entries);

    expect(history.map(({ indexAfter }) => indexAfter)).toEqual([10, 11]);
  });
});
