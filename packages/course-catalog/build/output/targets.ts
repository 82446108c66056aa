import Database from 'better-sqlite3';
import { drizzle } from 'drizzle-orm/better-sqlite3';
import { sumBy } from 'es-toolkit';
import { statSync } from 'node:fs';

import { courses } from '../../format/schema';

const BYTES_PER_MEGABYTE = 1_000_000;
const MIN_MAPPED_HOLE_COUNT = 16;

type Target = [label: string, actual: number, bound: 'at least' | 'at most', expected: number];

function formatTarget([label, actual, bound, expected]: Target): string {
  const isMet = bound === 'at least' ? actual >= expected : actual <= expected;
  const [actualText = '', expectedText] = [actual, expected].map((value) =>
    Math.round(value).toLocaleString('en-US'),
  );
  return `${isMet ? 'ok  ' : 'MISS'} ${label.padEnd(44)}${actualText.padStart(8)}  (${bound} ${expectedText})`;
}

/** Compares a complete catalog, and this process's resource usage, with the release targets. */
export function formatTargetReport(databasePath: string): string {
  const sqlite = new Database(databasePath, { readonly: true });
  const rows = drizzle(sqlite).select().from(courses).all();
  sqlite.close();
  const mappedRows = rows.filter((row) => row.mappedHoleCount >= MIN_MAPPED_HOLE_COUNT);
  const completeRows = rows.filter((row) => row.mappedHoleCount === row.holeCount);
  const countComplete = (prefix: string): number =>
    completeRows.filter(({ name }) => name.startsWith(prefix)).length;
  const targets: Target[] = [
    ['Distinct courses', rows.length, 'at least', 14_000],
    ['Courses with a green on every hole', completeRows.length, 'at least', 6500],
    ['Mapped holes', sumBy(rows, (row) => row.mappedHoleCount), 'at least', 125_000],
    [
      'Verified courses with 16 or more mapped',
      mappedRows.filter((row) => row.isVerified).length,
      'at least',
      30,
    ],
    ['Fully mapped: Bethpage', countComplete('Bethpage'), 'at least', 5],
    ['Fully mapped: Torrey Pines', countComplete('Torrey Pines'), 'at least', 2],
    ['Fully mapped: Pinehurst No. 2', countComplete('Pinehurst No. 2'), 'at least', 1],
    ['File size in MB', statSync(databasePath).size / BYTES_PER_MEGABYTE, 'at most', 60],
    ['Build time in seconds', process.uptime(), 'at most', 180],
    [
      'Peak memory in MB',
      (process.resourceUsage().maxRSS * 1024) / BYTES_PER_MEGABYTE,
      'at most',
      2000,
    ],
  ];
  return targets.map(formatTarget).join('\n');
}
