import { expect, it } from 'vitest';

import { formatCourseName, parseCourseName, repairCardName } from './nameParsing';

it.each([
  ['Tpc Deere Run', 'TPC Deere Run'],
  ['Mccormick Golf Country Club', 'McCormick Golf & Country Club'],
  ['Spyglass Hilltm Golf Course', 'Spyglass Hill Golf Course'],
  ['Eagle Creek (The Golf Club Course)', 'The Golf Club at Eagle Creek'],
  ['Golf Club Of Georgia The (Creekside Course)', 'The Golf Club of Georgia (Creekside)'],
  ['Wigwam Resort Blue Course', 'Wigwam Resort (Blue)'],
  ['Fields Ranch - East Course', 'Fields Ranch (East)'],
  ['Pinehurst Course No.7', 'Pinehurst No. 7'],
  ['Bob-O-Link Golf Club', 'Bob-O-Link Golf Club'],
  ['RIDGE TOP GOLF COURSE', 'Ridge Top Golf Course'],
])('shows "%s" as "%s"', (sourceName, expectedName) => {
  expect(formatCourseName(parseCourseName(repairCardName(sourceName)))).toBe(expectedName);
});
