import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { beforeEach, expect, it, vi } from 'vitest';

import { fetchCourseData, type FetchOptions } from './fetchCourseData';
import { getDataFilePath, parseDataFile } from '../build/input/dataFiles';
import { parseMapFeatures } from '../build/input/mapFeatures';
import { createSquare, createTemporaryDirectory } from '../test/builders';

const [OUTER_RING, INNER_RING] = [40, 10].map((radius) =>
  createSquare(0, 0, radius).map(([lon, lat]) => ({ lat, lon })),
);
const ELEMENTS = [
  { type: 'node', id: 1, lat: 40.7, lon: -73.4, tags: { leisure: 'golf_course', name: 'Maple' } },
  { type: 'way', id: 2, geometry: INNER_RING, tags: { golf: 'green' } },
  {
    type: 'relation',
    id: 3,
    tags: { type: 'multipolygon', golf: 'fairway' },
    members: [
      { type: 'way', ref: 4, role: 'outer', geometry: OUTER_RING },
      { type: 'way', ref: 2, role: 'inner', geometry: INNER_RING },
    ],
  },
];
const SUCCESS = { status: 200, body: { elements: ELEMENTS } };

const respondToQuery = vi.fn();
let requests: { url?: string; userAgent?: string }[];
let options: FetchOptions;
let mapPath: string;

beforeEach(async () => {
  requests = [];
  respondToQuery.mockReset().mockReturnValue(SUCCESS);
  const server = createServer(async (request, response) => {
    requests.push({ url: request.url, userAgent: request.headers['user-agent'] });
    const query = new URLSearchParams(await readText(request)).get('data');
    const { status, body } = query ? respondToQuery(query) : { status: 200, body: { courses: [] } };
    response.writeHead(status).end(JSON.stringify(body));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const origin = `http://127.0.0.1:${server.address().port}`;
  options = {
    states: ['ny'],
    outputDirectory: createTemporaryDirectory(),
    scorecardsUrl: origin,
    overpassUrl: `${origin}/overpass`,
    retryDelayMs: 0,
    onProgress: vi.fn(),
  };
  mapPath = getDataFilePath(options.outputDirectory, 'osm', 'NY');
  return () => server.close();
});

it("writes a multipolygon fairway and its inner green in the builder's input format", async () => {
  await fetchCourseData(options);

  const { facilities, greens, fairways } = parseDataFile(mapPath, parseMapFeatures);
  expect(facilities).toMatchObject([{ id: 'node/1', tags: { name: 'Maple' } }]);
  expect(greens).toHaveLength(1);
  expect(fairways.map((rings) => rings.length)).toEqual([2]);
});

it('downloads all scorecards before any map data', async () => {
  await fetchCourseData({ ...options, states: ['NY,nj'] });

  expect(requests.slice(0, 3).map(({ url }) => url)).toEqual(['/ny.json', '/nj.json', '/overpass']);
});

it('identifies itself in the User-Agent header', async () => {
  await fetchCourseData(options);

  expect(requests.at(-1)!.userAgent).toMatch(/^Tap-In/);
});

it.each([429, 504])('repeats a query after status %i', async (status) => {
  respondToQuery.mockReturnValueOnce({ status, body: {} });

  await fetchCourseData(options);

  expect(respondToQuery.mock.calls[1]).toEqual(respondToQuery.mock.calls[0]);
});

it.each([
  [
    'status 200 with no elements and a remark',
    { status: 200, body: { elements: [], remark: 'timed out' } },
  ],
  [
    'partial elements with a remark',
    { status: 200, body: { elements: [ELEMENTS[0]], remark: 'out of memory' } },
  ],
  ['an empty state', { status: 200, body: { elements: [] } }],
  ['a server that stays busy', { status: 429, body: {} }],
])('treats %s as a failure and keeps the existing data', async (_description, response) => {
  await fetchCourseData(options);
  const existingContents = readFileSync(mapPath);
  respondToQuery.mockReturnValue(response);

  await expect(fetchCourseData({ ...options, shouldRefresh: true })).rejects.toThrow('failed');

  expect(readFileSync(mapPath)).toEqual(existingContents);
});

it('resumes at the layer that failed', async () => {
  respondToQuery.mockImplementation((query) =>
    query.includes('coastline') ? { status: 500, body: {} } : SUCCESS,
  );
  await expect(fetchCourseData(options)).rejects.toThrow('resume');
  respondToQuery.mockReturnValue(SUCCESS);
  requests = [];

  await fetchCourseData(options);

  expect(requests).toHaveLength(1);
});

it('rejects an unknown state before any request', async () => {
  await expect(fetchCourseData({ ...options, states: ['ny', '../x'] })).rejects.toThrow(
    'received ../X',
  );

  expect(requests).toEqual([]);
});
