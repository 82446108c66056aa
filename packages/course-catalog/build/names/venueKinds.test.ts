import { expect, it } from 'vitest';

import { classifyVenue } from './venueKinds';

it.each([
  ['Airport Driving Range', 'notCourse'],
  ['Harbor Mini Golf and Driving Range', 'notCourse'],
  ['Kiwanis Disc Golf Course', 'notCourse'],
  ['Hole 9', 'notCourse'],
  ['Legacy Golf Course (Closed)', 'closed'],
  ['Valley Golf Center', 'uncertain'],
  ['Irish Oaks Golf Course and Driving Range', 'course'],
  ['Pine Creek Golf Course (formerly White Pines)', 'course'],
  ['Range End Golf Course', 'course'],
  ['Winged Foot Golf Club', 'course'],
  ['Mountain Top Golf Course', 'course'],
])('classifies "%s" as %s', (name, expectedKind) => {
  expect(classifyVenue(name)).toBe(expectedKind);
});

it('classifies a venue by its driving range tag', () => {
  expect(classifyVenue('Swing City', { golf: 'driving_range' })).toBe('notCourse');
});
