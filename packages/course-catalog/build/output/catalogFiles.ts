import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';

import type { CatalogManifest } from '../../format/types';

export const DATABASE_FILE_NAME = 'catalog.db';
const MANIFEST_FILE_NAME = 'catalog.json';

export function calculateHash(contents: Buffer | string): string {
  return createHash('sha256').update(contents).digest('hex').slice(0, 12);
}

export function calculateFilesHash(filePaths: string[]): string {
  return calculateHash(filePaths.map((filePath) => calculateHash(readFileSync(filePath))).join());
}

/** Lists the code, cards and dependency list in `packageDirectory` that determine the output. */
export function listBuilderFiles(packageDirectory: string): string[] {
  return readdirSync(packageDirectory, { recursive: true, encoding: 'utf8' })
    .filter((file) => /^(build|format|data|package)\b.*(?<!\.test)\.(ts|json)$/.test(file))
    .sort()
    .map((file) => path.join(packageDirectory, file));
}

/** An interrupted write leaves the previous file intact. */
export function writeFileAtomically(filePath: string, contents: Buffer | string): void {
  const temporaryPath = `${filePath}.${process.pid}.tmp`;
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(temporaryPath, contents);
  renameSync(temporaryPath, filePath);
}

export function writeCatalogFiles(
  directory: string,
  database: Buffer,
  manifest: CatalogManifest,
): void {
  writeFileAtomically(path.join(directory, DATABASE_FILE_NAME), database);
  writeFileAtomically(
    path.join(directory, MANIFEST_FILE_NAME),
    `${JSON.stringify(manifest, null, 2)}\n`,
  );
}

/** Returns `null` unless `directory` holds a manifest and the database that it describes. */
export function readManifest(directory: string): CatalogManifest | null {
  const databasePath = path.join(directory, DATABASE_FILE_NAME);
  const manifestPath = path.join(directory, MANIFEST_FILE_NAME);
  if (!existsSync(databasePath) || !existsSync(manifestPath)) return null;
  const manifest: CatalogManifest = JSON.parse(readFileSync(manifestPath, 'utf8'));
  return manifest.version === calculateHash(readFileSync(databasePath)) ? manifest : null;
}
