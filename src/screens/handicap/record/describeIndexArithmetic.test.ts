import { describeIndexArithmetic } from './describeIndexArithmetic';

describe('describeIndexArithmetic', () => {
  it.each([
    [[12], -2, 10, '12.0 − 2.0 = 10.0'],
    [[12], 0, 12, null],
    [[10.3, 11.9], -1, 10.1, '(10.3 + 11.9) ÷ 2 − 1.0 = 10.1'],
    [[-2, -1], 0, -1.5, '(−2.0 − 1.0) ÷ 2 = −1.5, written +1.5'],
    [[60], -2, 54, '60.0 − 2.0, up to a maximum of 54.0'],
  ])('describes %j with adjustment %d', (differentials, adjustment, handicapIndex, expected) => {
    const rule = { usedCount: differentials.length, adjustment };

    const text = describeIndexArithmetic(differentials, rule, handicapIndex);

    expect(text?.replace(/\s/g, ' ') ?? null).toBe(expected);
  });
});
