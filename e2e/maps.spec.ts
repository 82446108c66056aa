import type { Page } from '@playwright/test';

import { createSession, uploadRounds } from './support/api';
import { buildCatalogRound } from './support/catalogRounds';
import { expect, openScreen, setOffline, test as base } from './support/fixtures';
import { findMappedCourse, simulateLocation } from './support/maps';
import { calculateReferenceDistances } from './support/referenceDistances';

const HOLE_NUMBER = 18;
/** Half a yard of rounding, and the step of the reference calculation. */
const TOLERANCE_YARDS = 0.55;

type MappedRound = Awaited<ReturnType<typeof findMappedCourse>> & { page: Page };

const test = base.extend<{ mappedRound: MappedRound }>({
  mappedRound: async ({ openPhone }, provide) => {
    const mappedCourse = await findMappedCourse('Pebble Beach Golf Links');
    const session = await createSession();
    await uploadRounds(session, [
      await buildCatalogRound(mappedCourse.query, { status: 'active', startingHole: HOLE_NUMBER }),
    ]);
    const page = await openPhone(session);
    await simulateLocation(page, mappedCourse.findHolePoint(HOLE_NUMBER, 0));
    await provide({ ...mappedCourse, page });
  },
});

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).click();
}

async function readDistances(page: Page) {
  const label = await page.getByRole('button', { name: /^Front/ }).getAttribute('aria-label');
  return label!.match(/\d+/g)!.map(Number);
}

test('distances along a walk match an independent calculation, offline', async ({
  mappedRound,
}) => {
  const { page, course, geometry, findHolePoint } = mappedRound;
  const center = course.holes[HOLE_NUMBER - 1]!.greenCenter!;
  const outline = geometry.holes.find(({ number }) => number === HOLE_NUMBER)!.green![0]!;
  await setOffline(page, true);
  await pressButton(page, /^Resume/);

  for (const fraction of [0, 0.25, 0.5, 0.7, 0.85, 0.93]) {
    const position = findHolePoint(HOLE_NUMBER, fraction);
    const expectedYards = calculateReferenceDistances(position, center, outline);
    await simulateLocation(page, position);

    const measureLargestError = async () =>
      Math.max(
        ...(await readDistances(page)).map((yards, index) =>
          Math.abs(yards - expectedYards[index]!),
        ),
      );
    await expect.poll(measureLargestError).toBeLessThan(TOLERANCE_YARDS);
  }
});

test('a golfer who denied location sees dashes and scores (acceptance check 12)', async ({
  mappedRound: { page, findHolePoint },
}) => {
  await simulateLocation(page, findHolePoint(HOLE_NUMBER, 0), { permission: 'denied' });
  await pressButton(page, /^Resume/);

  await page.getByRole('radio', { name: /^6 strokes/ }).click();

  await expect(
    page.getByRole('button', { name: /Allow GPS in Settings/ }).getByText('—'),
  ).toHaveCount(3);
  await expect(page.getByRole('radio', { name: /^6 strokes/ })).toBeChecked();
});

test('a golfer marks a shot, then pinches, drags and resets the map', async ({
  mappedRound: { page, findHolePoint },
}) => {
  await simulateLocation(page, findHolePoint(HOLE_NUMBER, 0.4));
  await pressButton(page, /^Resume/);
  await pressButton(page, 'Map view');
  await pressButton(page, 'Mark shot');
  await page.getByRole('radio', { name: '3 wood' }).click();
  const shotNumber = page
    .getByRole('img', { name: /1 marked shot/ })
    .getByText('1', { exact: true });
  const initialBox = (await shotNumber.boundingBox())!;
  const measureShot = async () => {
    const { y, height } = (await shotNumber.boundingBox())!;
    return { offset: Math.round(y - initialBox.y), height: Math.round(height) };
  };

  const devTools = await page.context().newCDPSession(page);
  const listTouches = (gap: number) =>
    [-gap, gap].map((offset, id) => ({ id, x: 250 + offset, y: initialBox.y - 80 }));
  await devTools.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: listTouches(20),
  });
  for (let gap = 30; gap <= 110; gap += 10) {
    await devTools.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: listTouches(gap),
    });
  }
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await expect.poll(async () => (await measureShot()).offset).toBeGreaterThan(60);
  // A marker returns to its own size when the map has been redrawn at the new scale.
  await expect.poll(async () => (await measureShot()).height).toBe(Math.round(initialBox.height));

  const pinchOffset = (await measureShot()).offset;
  await page.mouse.move(220, 500);
  await page.mouse.down();
  await page.mouse.move(220, 300, { steps: 10 });
  await page.mouse.up();
  await expect.poll(async () => (await measureShot()).offset).toBeLessThan(pinchOffset - 150);

  await pressButton(page, 'Show the whole hole');
  await expect.poll(async () => Math.abs((await measureShot()).offset)).toBe(0);
});

test('a golfer previews a hole and its hazards without GPS', async ({ openPhone }) => {
  const { course } = await findMappedCourse('Pebble Beach Golf Links');
  const page = await openPhone(await createSession());
  await openScreen(page, 'HolePreview', { courseId: course.id, holeNumber: 1 });

  await page.getByRole('radio', { name: /par 3/ }).first().click();
  await pressButton(page, /From the tee/);

  await expect(
    page.getByRole('group', { name: /^Bunker .*: reach \d+, carry \d+/ }).first(),
  ).toBeVisible();
});
