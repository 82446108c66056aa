import { parseArgs } from 'node:util';

import { fetchCourseData } from './fetchCourseData';
import { FETCHED_DATA_DIRECTORY } from '../build/input/dataFiles';

const SCORECARDS_COMMIT = 'd04c2175d8f52f4cf1718154b5c691e1820fe188';
const DEFAULT_SCORECARDS_URL = `https://raw.githubusercontent.com/stoutalligator/golf-collect/${SCORECARDS_COMMIT}/data/courses`;
const DEFAULT_OVERPASS_URL = 'https://overpass-api.de/api/interpreter';
const RETRY_DELAY_MS = 30_000;

async function runFetch(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      refresh: { type: 'boolean' },
      output: { type: 'string', default: FETCHED_DATA_DIRECTORY },
    },
  });
  await fetchCourseData({
    states: positionals,
    outputDirectory: values.output,
    scorecardsUrl: process.env.SCORECARDS_URL || DEFAULT_SCORECARDS_URL,
    overpassUrl: process.env.OVERPASS_URL || DEFAULT_OVERPASS_URL,
    shouldRefresh: values.refresh,
    retryDelayMs: RETRY_DELAY_MS,
    onProgress: console.log,
  });
  console.log(`The course data is in ${values.output}. Next, run "npm run catalog:build".`);
}

runFetch().catch((error: unknown) => {
  console.error(`catalog:fetch failed. ${String(error)}`);
  process.exitCode = 1;
});
