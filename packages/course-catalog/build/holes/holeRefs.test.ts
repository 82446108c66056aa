import { expect, it } from 'vitest';

import { parseHoleRef } from './holeRefs';

it.each([
  [{ ref: '7' }, { number: 7, label: null }],
  [{ ref: 'Hole 7' }, { number: 7, label: null }],
  [{ ref: '7/16' }, { number: 7, label: null }],
  [{ ref: '716' }, { number: 7, label: null }],
  [{ ref: '1 - #2' }, { number: 1, label: '#2' }],
  [{ ref: 'Valley #7' }, { number: 7, label: 'Valley' }],
  [
    { ref: '7', name: 'Black 7' },
    { number: 7, label: 'Black' },
  ],
  [
    { ref: '7', name: 'Redan' },
    { number: 7, label: null },
  ],
  [{ name: 'Redan' }, null],
])('parses the tags %j', (tags, expectedRef) => {
  expect(parseHoleRef(tags)).toEqual(expectedRef);
});
