import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

import { STATE_NAMES } from '../../format/states';

/** Where `catalog:fetch` writes, relative to the repository root. */
export const FETCHED_DATA_DIRECTORY = 'data/courses';

const EXTENSIONS = { osm: 'ndjson', scorecards: 'json' };

export type DataKind = keyof typeof EXTENSIONS;

/** File paths by state code. */
export type DataFiles = Record<DataKind, Map<string, string>>;

/** Returns the path of the gzipped file. The builder also accepts the file without ".gz". */
export function getDataFilePath(directory: string, kind: DataKind, state: string): string {
  return path.join(directory, kind, `${state.toLowerCase()}.${EXTENSIONS[kind]}.gz`);
}

/** Finds each state's files. A file in an earlier directory takes precedence. */
export function findDataFiles(directories: string[]): DataFiles {
  const findFiles = (kind: DataKind): Map<string, string> =>
    new Map(
      Object.keys(STATE_NAMES).flatMap((state) => {
        const filePath = directories
          .map((directory) => getDataFilePath(directory, kind, state))
          .flatMap((gzipPath) => [gzipPath, gzipPath.replace(/\.gz$/, '')])
          .find(existsSync);
        return filePath ? [[state, filePath]] : [];
      }),
    );
  return { osm: findFiles('osm'), scorecards: findFiles('scorecards') };
}

export function listFilePaths(files: DataFiles): string[] {
  return [...files.osm.values(), ...files.scorecards.values()];
}

export function parseDataFile<Result>(filePath: string, parse: (text: string) => Result): Result {
  try {
    const contents = readFileSync(filePath);
    return parse((filePath.endsWith('.gz') ? gunzipSync(contents) : contents).toString());
  } catch (cause) {
    throw new Error(`Invalid course data in ${filePath}: ${String(cause)}`, { cause });
  }
}
