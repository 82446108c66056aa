import { createRatingSchema } from './ratingSchema';

describe('createRatingSchema', () => {
  it('reads a decimal comma and surrounding spaces', () => {
    const values = createRatingSchema(72, 18).parse({ rating: ' 71,7', slope: '135 ' });

    expect(values).toEqual({ rating: 71.7, slope: 135 });
  });

  it.each([
    ['a nine-hole rating for 18 holes', 72, 18, '35.8'],
    ['an 18-hole rating for nine holes', 36, 9, '71.7'],
    ['a rating that the server would refuse', 78, 18, '91'],
    ['a blank rating', null, 18, ''],
  ] as const)('rejects %s', (_description, par, holeCount, rating) => {
    const result = createRatingSchema(par, holeCount).safeParse({ rating, slope: '120' });

    expect(result.error?.issues).toMatchObject([{ path: ['rating'] }]);
  });
});
