import { cpSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { beforeEach, expect, it } from 'vitest';

import { buildCatalog } from './buildCatalog';
import { openCatalogFile } from '../node/openCatalogFile';
import { createTemporaryDirectory } from '../test/builders';

const SAMPLE_DIRECTORY = 'dev/sample-course';

let outputDirectory: string;
let databasePath: string;

beforeEach(() => {
  outputDirectory = createTemporaryDirectory();
  databasePath = path.join(outputDirectory, 'catalog.db');
});

it('builds an incomplete catalog of the 36 verified cards without course data', async () => {
  const { manifest } = buildCatalog({ dataDirectories: [], outputDirectory });

  const results = await openCatalogFile(databasePath).searchCourses({
    query: 'bethpage',
    limit: 5,
  });
  expect(manifest).toMatchObject({ courseCount: 36, isComplete: false });
  expect(results).toMatchObject([{ town: 'Farmingdale, NY', holeCount: 18, source: 'verified' }]);
});

it('stores the card and the geometry of the sample course', async () => {
  buildCatalog({ dataDirectories: [], fallbackDataDirectory: SAMPLE_DIRECTORY, outputDirectory });

  const reader = openCatalogFile(databasePath);
  const [{ id }] = await reader.searchCourses({ query: 'heron creek', limit: 1 });
  const course = await reader.getCourse(id);
  const geometry = await reader.getCourseGeometry(id);
  expect(course!.mappedHoleCount).toBe(18);
  expect(course!.tees.map((tee) => tee.id)).toEqual([
    'men-blue',
    'men-white',
    'men-red',
    'women-red',
  ]);
  expect(course!.tees[1]).toMatchObject({ rating: 72, slope: 130, totalYards: 6389 });
  expect(geometry!.holes.filter((hole) => hole.fairways.length === 1)).toHaveLength(14);
  expect(geometry!.sea).toHaveLength(1);
});

it('ignores the fallback directory when there is course data', () => {
  const dataDirectory = createTemporaryDirectory();
  cpSync(`${SAMPLE_DIRECTORY}/osm`, `${dataDirectory}/osm`, { recursive: true });
  writeFileSync(`${dataDirectory}/osm/ca.ndjson`, '');

  const { manifest } = buildCatalog({
    dataDirectories: [dataDirectory],
    fallbackDataDirectory: SAMPLE_DIRECTORY,
    outputDirectory,
  });

  expect(manifest.courseCount).toBe(36);
});

it('produces the same version from the same input', () => {
  const options = { dataDirectories: [SAMPLE_DIRECTORY], outputDirectory };

  expect(buildCatalog(options).manifest).toEqual(buildCatalog(options).manifest);
});

it.each([
  ['unchanged', [], false],
  ['changed', [SAMPLE_DIRECTORY], true],
])('decides staleness for %s input', (_description, dataDirectories, isStale) => {
  buildCatalog({ dataDirectories: [], outputDirectory });

  const { wasRebuilt } = buildCatalog({ dataDirectories, outputDirectory, onlyIfStale: true });

  expect(wasRebuilt).toBe(isStale);
});

it('treats a deleted database as stale', () => {
  buildCatalog({ dataDirectories: [], outputDirectory });
  rmSync(databasePath);

  const { wasRebuilt } = buildCatalog({ dataDirectories: [], outputDirectory, onlyIfStale: true });

  expect(wasRebuilt).toBe(true);
});

it('names a corrupt file in the directory that takes precedence', () => {
  const dataDirectory = createTemporaryDirectory();
  cpSync(SAMPLE_DIRECTORY, dataDirectory, { recursive: true });
  writeFileSync(`${dataDirectory}/osm/ca.ndjson`, '{"type":');

  const options = { dataDirectories: [dataDirectory, SAMPLE_DIRECTORY], outputDirectory };

  expect(() => buildCatalog(options)).toThrow(path.join(dataDirectory, 'osm', 'ca.ndjson'));
});
