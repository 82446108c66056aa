import { expect, it } from 'vitest';

import { createVersionClamp, MAX_CLAMP_LOG_SIZE } from './versionClamp';

it('drops the oldest entries of a log that exceeds the maximum size', () => {
  const entries = Array.from({ length: MAX_CLAMP_LOG_SIZE + 2 }, (_, index) => [
    `setup@${9000 + index}`,
    index,
  ]);

  const { clampLog } = createVersionClamp(1000, Object.fromEntries(entries));

  expect(clampLog).toEqual(Object.fromEntries(entries.slice(2)));
});
