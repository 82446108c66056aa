import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { buildStateCourses } from './buildStateCourses';
import { STATE_NAMES } from '../format/states';
import type { CatalogManifest } from '../format/types';
import { flagDistantCopies } from './cards/duplicateCards';
import { removeDuplicateCourses } from './courses/duplicateCourses';
import { listChampionshipCards, parseScorecards } from './input/cardFiles';
import { findDataFiles, listFilePaths, parseDataFile, type DataFiles } from './input/dataFiles';
import { parseMapFeatures } from './input/mapFeatures';
import {
  calculateFilesHash,
  calculateHash,
  listBuilderFiles,
  readManifest,
  writeCatalogFiles,
} from './output/catalogFiles';
import { serializeCatalog } from './output/catalogWriter';
import type { CatalogCourse } from './types';

const PACKAGE_DIRECTORY = path.join(path.dirname(fileURLToPath(import.meta.url)), '..');
const STATES = Object.keys(STATE_NAMES);

export interface BuildOptions {
  /** Directories with `osm/` and `scorecards/`. A file in an earlier one takes precedence. */
  dataDirectories: string[];
  /** Read only when `dataDirectories` hold no course data. */
  fallbackDataDirectory?: string;
  /** Receives `catalog.db` and `catalog.json`. */
  outputDirectory: string;
  /** Keeps an existing catalog that has the same inputs and builder. */
  onlyIfStale?: boolean;
  onProgress?: (message: string) => void;
}

export interface BuildResult {
  manifest: CatalogManifest;
  wasRebuilt: boolean;
}

function buildCourses(files: DataFiles, onProgress: BuildOptions['onProgress']): CatalogCourse[] {
  const scorecards = [...files.scorecards].flatMap(([state, filePath]) =>
    parseDataFile(filePath, (text) => parseScorecards(text, state)),
  );
  const allCards = flagDistantCopies([...listChampionshipCards(), ...scorecards]);
  const allCourses = STATES.flatMap((state, index) => {
    const mapPath = files.osm.get(state);
    const cards = allCards.filter((card) => card.state === state);
    if (!mapPath && cards.length === 0) return [];
    const features = mapPath ? parseDataFile(mapPath, parseMapFeatures) : parseMapFeatures('');
    const courses = buildStateCourses(state, { features, cards });
    if (mapPath || files.scorecards.has(state)) {
      onProgress?.(
        `[${index + 1}/${STATES.length}] ${STATE_NAMES[state]}: ${courses.length} courses`,
      );
    }
    return courses;
  });
  return removeDuplicateCourses(allCourses);
}

/** Builds the catalog from the verified cards and whatever course data exists. */
export function buildCatalog(options: BuildOptions): BuildResult {
  const { dataDirectories, fallbackDataDirectory, outputDirectory } = options;
  const dataFiles = findDataFiles(dataDirectories);
  const usesFallback = fallbackDataDirectory && listFilePaths(dataFiles).length === 0;
  const files = usesFallback ? findDataFiles([fallbackDataDirectory]) : dataFiles;

  const inputHash = calculateFilesHash([
    ...listBuilderFiles(PACKAGE_DIRECTORY),
    ...listFilePaths(files),
  ]);
  const existingManifest = options.onlyIfStale ? readManifest(outputDirectory) : null;
  if (existingManifest?.inputHash === inputHash)
    return { manifest: existingManifest, wasRebuilt: false };

  const courses = buildCourses(files, options.onProgress);
  const database = serializeCatalog(courses);
  const manifest = {
    version: calculateHash(database),
    courseCount: courses.length,
    isComplete: dataFiles.osm.size === STATES.length,
    inputHash,
  };
  writeCatalogFiles(outputDirectory, database, manifest);
  return { manifest, wasRebuilt: true };
}
