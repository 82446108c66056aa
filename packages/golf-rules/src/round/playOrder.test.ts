import { describe, expect, it } from 'vitest';

import {
  canAdvanceAutomatically,
  findAdjacentHole,
  findHoleToScore,
  findNextBlankHole,
  listBlankHoles,
  listHolesInPlayOrder,
} from './playOrder';
import { buildCard, buildRound, PARS } from '../../test';

const BACK_NINE = buildCard().slice(9);

describe('listHolesInPlayOrder', () => {
  it('wraps around the card from the starting hole', () => {
    const holeNumbers = listHolesInPlayOrder({ card: BACK_NINE, startingHole: 16 });

    expect(holeNumbers).toEqual([16, 17, 18, 10, 11, 12, 13, 14, 15]);
  });
});

describe('findAdjacentHole', () => {
  it.each([
    { holeNumber: 12, offset: 1, expected: 13 },
    { holeNumber: 18, offset: 1, expected: 10 },
    { holeNumber: 10, offset: -1, expected: 18 },
  ] as const)('moves by $offset from $holeNumber to $expected on a back nine', (testCase) => {
    const { holeNumber, offset, expected } = testCase;

    expect(findAdjacentHole({ card: BACK_NINE }, holeNumber, offset)).toBe(expected);
  });
});

describe('listBlankHoles', () => {
  it('counts a picked-up hole as scored and a hole with only putts as blank', () => {
    const round = buildRound({ scores: [{ isPickedUp: true }, { putts: 2 }, ...PARS.slice(2)] });

    expect(listBlankHoles(round)).toEqual([2]);
  });
});

describe('findNextBlankHole', () => {
  it('continues on hole 1 after holes 5 to 18', () => {
    const scores = [null, null, null, null, ...PARS.slice(4)];

    expect(findNextBlankHole(buildRound({ startingHole: 5, currentHole: 18, scores }))).toBe(1);
  });

  it('skips the scored holes after a correction', () => {
    expect(findNextBlankHole(buildRound({ currentHole: 3, scores: PARS.slice(0, 9) }))).toBe(10);
  });

  it('finds none on the last hole, even with a skipped hole', () => {
    const round = buildRound({ currentHole: 18, scores: [null, ...PARS.slice(1)] });

    expect(findNextBlankHole(round)).toBeNull();
  });
});

describe('findHoleToScore', () => {
  it('prefers the current hole while it is blank', () => {
    expect(findHoleToScore(buildRound({ currentHole: 3, scores: [null, 5] }))).toBe(3);
  });

  it('returns to a skipped hole after the last one', () => {
    const round = buildRound({ currentHole: 18, scores: [4, null, ...PARS.slice(2)] });

    expect(findHoleToScore(round)).toBe(2);
  });

  it('finds none on a full card', () => {
    expect(findHoleToScore(buildRound({ scores: PARS }))).toBeNull();
  });
});

describe('canAdvanceAutomatically', () => {
  it('advances to a blank hole', () => {
    expect(canAdvanceAutomatically(buildRound({ scores: [4] }))).toBe(true);
  });

  it('stays when the following hole has a score', () => {
    expect(canAdvanceAutomatically(buildRound({ scores: [4, 5] }))).toBe(false);
  });

  it('finishes on the hole before the starting hole of a full card', () => {
    const round = buildRound({ startingHole: 5, currentHole: 4, scores: PARS });

    expect(canAdvanceAutomatically(round)).toBe(true);
  });

  it('stays on the last hole while another is blank', () => {
    const round = buildRound({ currentHole: 18, scores: [null, ...PARS.slice(1)] });

    expect(canAdvanceAutomatically(round)).toBe(false);
  });
});
