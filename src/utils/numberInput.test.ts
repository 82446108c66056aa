import { courseHandicapField, parseNumber } from './numberInput';

describe('parseNumber', () => {
  it.each(['71.7', '71,7', ' 71.7 '])('reads "%s" as 71.7', (input) => {
    expect(parseNumber(input)).toBe(71.7);
  });

  it.each(['', 'abc', '7 1', '1e3', '71,7,1'])('refuses "%s"', (input) => {
    expect(parseNumber(input)).toBeNull();
  });
});

describe('courseHandicapField', () => {
  it.each([
    ['14', 14],
    ['+2', -2],
    [' + 2 ', -2],
    ['+0', 0],
    ['', null],
  ])('reads "%s" as %s', (input, expected) => {
    expect(courseHandicapField.parse(input)).toBe(expected);
  });

  it.each(['-2', '12.4', '200'])('explains how to write a handicap for "%s"', (input) => {
    expect(courseHandicapField.safeParse(input).error?.issues[0]?.message).toContain(
      'plus handicap like +2',
    );
  });
});
