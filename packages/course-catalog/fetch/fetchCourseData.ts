import { uniq } from 'es-toolkit';
import { existsSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { downloadText, type DownloadOptions } from './download';
import { buildOverpassQuery, convertOverpassResponse, LAYER_SELECTORS } from './overpass';
import { parseScorecards } from '../build/input/cardFiles';
import { getDataFilePath, type DataKind } from '../build/input/dataFiles';
import { writeFileAtomically } from '../build/output/catalogFiles';
import { STATE_NAMES } from '../format/states';

/** After this many failures in a row the service is down, and its other states are not requested. */
const MAX_CONSECUTIVE_FAILURE_COUNT = 3;

export interface FetchOptions extends DownloadOptions {
  /** Postal codes in either case. Empty for every state. */
  states: string[];
  outputDirectory: string;
  /** The directory that holds `ny.json` and the other states' files. */
  scorecardsUrl: string;
  overpassUrl: string;
  /** Downloads a state again even if its file exists. */
  shouldRefresh?: boolean;
}

function parseStates(codes: string[]): string[] {
  const states = uniq(
    codes
      .join()
      .toUpperCase()
      .split(/[\s,]+/)
      .filter(Boolean),
  );
  const unknownState = states.find((state) => !(state in STATE_NAMES));
  if (unknownState)
    throw new RangeError(`states must be US postal codes such as NY, received ${unknownState}`);
  return states.length > 0 ? states : Object.keys(STATE_NAMES);
}

async function fetchScorecards(
  state: string,
  filePath: string,
  options: FetchOptions,
): Promise<void> {
  const text = await downloadText(
    `${options.scorecardsUrl}/${state.toLowerCase()}.json`,
    null,
    options,
  );
  const cards = parseScorecards(text, state);
  writeFileAtomically(filePath, gzipSync(text));
  options.onProgress(`  ${cards.length} courses`);
}

async function fetchMapData(state: string, filePath: string, options: FetchOptions): Promise<void> {
  const layerDirectory = `${filePath}.layers`;
  const layerTexts: string[] = [];
  for (const [layer, selector] of Object.entries(LAYER_SELECTORS)) {
    const layerPath = path.join(layerDirectory, `${layer}.ndjson`);
    if (!existsSync(layerPath)) {
      const form = new URLSearchParams({ data: buildOverpassQuery(state, selector) });
      const features = convertOverpassResponse(
        await downloadText(options.overpassUrl, form, options),
      );
      writeFileAtomically(layerPath, features.map((feature) => JSON.stringify(feature)).join('\n'));
      options.onProgress(`  ${layer}: ${features.length} features`);
    }
    layerTexts.push(readFileSync(layerPath, 'utf8'));
  }
  // A pond that is also a hazard arrives in two layers.
  const lines = uniq(layerTexts.flatMap((text) => text.split('\n'))).filter(Boolean);
  rmSync(layerDirectory, { recursive: true });
  // Every state has golf. A server without area data finds none and reports no error.
  if (lines.length === 0) throw new Error(`Overpass returned no features for ${state}`);
  writeFileAtomically(filePath, gzipSync(`${lines.join('\n')}\n`));
}

const FETCHERS = { scorecards: fetchScorecards, osm: fetchMapData };

/** Returns the number of states that failed. */
async function fetchStates(
  kind: DataKind,
  states: string[],
  options: FetchOptions,
): Promise<number> {
  let failureCount = 0;
  let consecutiveFailureCount = 0;
  for (const [index, state] of states.entries()) {
    const filePath = getDataFilePath(options.outputDirectory, kind, state);
    const isSkipped = existsSync(filePath) && !options.shouldRefresh;
    options.onProgress(
      `[${kind} ${index + 1}/${states.length}] ${STATE_NAMES[state]}${isSkipped ? ': already fetched' : ''}`,
    );
    if (isSkipped) continue;
    try {
      await FETCHERS[kind](state, filePath, options);
      consecutiveFailureCount = 0;
    } catch (error) {
      options.onProgress(`  ${String(error)}`);
      failureCount += 1;
      consecutiveFailureCount += 1;
      if (consecutiveFailureCount === MAX_CONSECUTIVE_FAILURE_COUNT) break;
    }
  }
  return failureCount;
}

/**
 * Downloads all scorecards and then all map data, one request at a time. A file is replaced only
 * by a complete download, and another call resumes with what is missing.
 */
export async function fetchCourseData(options: FetchOptions): Promise<void> {
  const states = parseStates(options.states);
  const failureCount =
    (await fetchStates('scorecards', states, options)) +
    (await fetchStates('osm', states, options));
  if (failureCount > 0) {
    throw new Error(`${failureCount} download(s) failed. Run the command again to resume.`);
  }
}
