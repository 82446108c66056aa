import { calculateHandicapOutlook } from '@tap-in/golf-rules';

import { describeOutlook } from './outlookText';

const TEE = { rating: 72, slope: 130 };

describe('describeOutlook', () => {
  it('gives both figures from 20 differentials on', () => {
    const differentials = [8, 10, 11, 12, 13, 14, 15, 16, ...Array(12).fill(20)];

    const text = describeOutlook(calculateHandicapOutlook({ differentials, ...TEE })!);

    expect(text).toMatchObject({ figure: '80', detail: '90 or better makes your best 8' });
  });

  it('says when any score lowers the index', () => {
    const differentials = [12, 12.4, 15, 16, 18];

    const text = describeOutlook(calculateHandicapOutlook({ differentials, ...TEE })!);

    expect(text).toEqual({
      figure: 'Any',
      headline: 'score lowers your index',
      detail: 'At worst it drops to 11.2',
    });
  });
});
