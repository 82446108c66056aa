import { formatTimeAgo } from './formatDates';

const now = new Date(2020, 5, 20, 12).getTime();

it.each([
  ['Just now', new Date(2020, 5, 20, 12, 5)],
  ['59 min ago', new Date(2020, 5, 20, 11, 1)],
  ['2 h ago', new Date(2020, 5, 20, 9, 30)],
  ['Yesterday', new Date(2020, 5, 19, 8)],
  ['2 days ago', new Date(2020, 5, 18, 23)],
  ['Jun 13, 2020', new Date(2020, 5, 13, 12)],
])('formatTimeAgo returns "%s" for %s', (expectedText, date) => {
  expect(formatTimeAgo(date.getTime(), now)).toBe(expectedText);
});
