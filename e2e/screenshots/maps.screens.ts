import { getCourseEditId } from '@tap-in/golf-rules';
import { buildRound, buildShot } from '@tap-in/golf-rules/test';

import { callApi, createSession, uploadRounds } from '../support/api';
import { captureState } from '../support/captureState';
import { buildCatalogRound } from '../support/catalogRounds';
import { expect, openScreen, test } from '../support/fixtures';
import { findMappedCourse, simulateLocation } from '../support/maps';

test('maps in play', async ({ openPhone }) => {
  const { query, findHolePoint } = await findMappedCourse('Pebble Beach Golf Links');
  const teeShot = (holeNumber: number) => ({ shots: [buildShot(findHolePoint(holeNumber, 0))] });
  const round = await buildCatalogRound(query, {
    status: 'active',
    startingHole: 8,
    scores: [...Array(7).fill(null), teeShot(8), ...Array(9).fill(null), teeShot(18)],
  });
  const session = await createSession();
  await uploadRounds(session, [round]);
  const page = await openPhone(session);
  const getButton = (name: string | RegExp) => page.getByRole('button', { name }).last();

  await simulateLocation(page, findHolePoint(8, 0.56));
  await expect(page.getByRole('tab', { name: /round in progress/ })).toBeVisible();
  await openScreen(page, 'HolePlay', { roundId: round.id });
  await expect(getButton(/^Front/)).toBeVisible();
  await captureState(page, 'map-hole-play');

  await getButton('Mark shot').click();
  await captureState(page, 'map-mark-shot');
  await getButton(/^Edit shot 1/).click();
  await captureState(page, 'map-edit-shot');
  await getButton('Done').click();
  await getButton('Close').click();
  await getButton(/^Front/).click();
  await captureState(page, 'map-hazards');
  await getButton('Close').click();

  await getButton('Map view').click();
  await simulateLocation(page, findHolePoint(8, 0.56), { accuracyMeters: 45 });
  await getButton('Zoom to the green').click();
  await expect(getButton(/weak GPS/)).toBeVisible();
  await captureState(page, 'map-full-approach-weak');

  await simulateLocation(page, findHolePoint(18, 0.48));
  for (let holeNumber = 8; holeNumber < 18; holeNumber += 1) {
    await getButton('Next hole').click();
    await expect(page.getByRole('heading', { name: `Hole ${holeNumber + 1}` })).toBeVisible();
  }
  await page.mouse.click(250, 290);
  await captureState(page, 'map-full-target');
  await page.getByRole('radio', { name: /^5 strokes/ }).click();
  await captureState(page, 'map-full-scoring');
});

test('maps in preview', async ({ openPhone }) => {
  const page = await openPhone(await createSession());
  const previews = [
    { name: 'coastal', query: 'Pebble Beach Golf Links', holeNumber: 7 },
    { name: 'parkland', query: 'Bethpage Black', holeNumber: 18 },
    { name: 'water', query: 'TPC Sawgrass Stadium', holeNumber: 18 },
    { name: 'no-fairways', query: 'Oso Beach Municipal', holeNumber: 14 },
  ];
  for (const { name, query, holeNumber } of previews) {
    const { course } = await findMappedCourse(query);
    await openScreen(page, 'CourseDetail', { courseId: course.id });
    await expect(page.getByRole('img', { name: /^Course map/ })).toBeVisible();
    await captureState(page, `map-routing-${name}`);
    await openScreen(page, 'HolePreview', { courseId: course.id, holeNumber });
    await expect(page.getByRole('button', { name: /From the tee/ })).toBeVisible();
    await captureState(page, `map-preview-${name}`);
  }
});

test('maps in replay', async ({ openPhone }) => {
  const { query, findHolePoint } = await findMappedCourse('Bethpage Black');
  const shots = [
    buildShot(findHolePoint(1, 0), { quality: 'good' }),
    buildShot(findHolePoint(1, 0.58), { club: '6 iron', quality: 'poor' }),
    buildShot(findHolePoint(1, 0.88), { club: 'SW', finish: findHolePoint(1, 0.99) }),
  ];
  const round = await buildCatalogRound(query, {
    scores: [
      { strokes: 5, putts: 2, fairway: 'hit', shots, note: 'Stay left of the trees.' },
      4,
      2,
      7,
      5,
      4,
      6,
      3,
      5,
    ],
  });
  const session = await createSession();
  await uploadRounds(session, [round]);
  const page = await openPhone(session);

  await openScreen(page, 'RoundReplay', { roundId: round.id });
  await expect(page.getByRole('img', { name: /3 marked shots/ })).toBeVisible();
  await captureState(page, 'map-replay');
  await page.getByRole('radio', { name: /^Hole 3,/ }).click();
  await captureState(page, 'map-replay-no-shots');
});

test('maps on an unmapped course', async ({ openPhone }) => {
  const round = buildRound({ status: 'active' });
  const session = await createSession();
  const { courseId, courseName: name } = round.setup;
  const change = {
    kind: 'course',
    name,
    town: 'Norton, KS',
    position: null,
    holeCount: 18,
  } as const;
  await callApi(session, 'PUT', '/course-edits', {
    id: getCourseEditId(courseId, change),
    courseId,
    change,
    isDeleted: false,
    updatedAt: 1,
  });
  await uploadRounds(session, [round]);
  const page = await openPhone(session);
  const getButton = (name: string | RegExp) => page.getByRole('button', { name });

  await simulateLocation(page, { lat: 40, lng: -100 }, { permission: 'undetermined' });
  await openScreen(page, 'HolePlay', { roundId: round.id });
  await expect(getButton(/Turn on GPS/)).toBeVisible();
  await captureState(page, 'map-permission');
  await getButton(/Turn on GPS/).click();
  await captureState(page, 'map-unmapped');
  await getButton(/Set the green/).click();
  await captureState(page, 'map-set-green');
  await getButton('I’m standing on it').click();
  await simulateLocation(page, { lat: 39.9988, lng: -100 });
  await getButton('Map view').click();
  await expect(getButton(/^Center 146/)).toBeVisible();
  await captureState(page, 'map-full-own-green');
});
