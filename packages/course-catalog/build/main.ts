import path from 'node:path';
import { parseArgs } from 'node:util';

import { buildCatalog } from './buildCatalog';
import { FETCHED_DATA_DIRECTORY } from './input/dataFiles';
import { DATABASE_FILE_NAME } from './output/catalogFiles';
import { formatTargetReport } from './output/targets';

const DEFAULT_SNAPSHOT_DIRECTORY = '../shared/course-data';

function runBuild(): void {
  const { values } = parseArgs({
    options: {
      'if-stale': { type: 'boolean' },
      'fallback-data': { type: 'string' },
      output: { type: 'string', default: 'assets' },
    },
  });
  const { manifest, wasRebuilt } = buildCatalog({
    dataDirectories: [
      FETCHED_DATA_DIRECTORY,
      process.env.COURSE_DATA_DIR || DEFAULT_SNAPSHOT_DIRECTORY,
    ],
    fallbackDataDirectory: values['fallback-data'],
    outputDirectory: values.output,
    onlyIfStale: values['if-stale'],
    onProgress: console.log,
  });
  const databasePath = path.join(values.output, DATABASE_FILE_NAME);
  const courseCount = manifest.courseCount.toLocaleString('en-US');
  console.log(
    `${databasePath} ${wasRebuilt ? 'was built' : 'is up to date'}: ${courseCount} courses.`,
  );
  if (!manifest.isComplete) {
    console.log(
      'This catalog is incomplete, and a release build refuses it. For every US course, run ' +
        '"npm run catalog:fetch" or set COURSE_DATA_DIR, then run "npm run catalog:build".',
    );
  } else if (wasRebuilt) {
    console.log(formatTargetReport(databasePath));
  }
}

try {
  runBuild();
} catch (error) {
  console.error(`catalog:build failed. ${String(error)}`);
  process.exitCode = 1;
}
