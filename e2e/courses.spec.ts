import { callApi, createSession } from './support/api';
import { openCourse, PEBBLE_BEACH } from './support/courses';
import { expect, openScreen, setOffline, test } from './support/fixtures';

test('a golfer finds a course offline, makes it their home course and tees off', async ({
  openPhone,
}) => {
  const session = await createSession();
  const page = await openPhone(session);
  await expect(page.getByRole('button', { name: 'Play your first round' })).toBeVisible();
  await setOffline(page, true);

  await openCourse(page, PEBBLE_BEACH, 'links PEBBLE');
  await page.getByRole('button', { name: 'Set as home course' }).click();
  await page.getByRole('button', { name: 'Start round' }).click();
  await page.getByRole('radio', { name: 'Gold' }).click();
  await page.getByRole('radio', { name: 'Back 9' }).click();
  await page.getByRole('button', { name: 'Tee off' }).dblclick();
  await page.waitForFunction(() => tapInDev.navigationRef.getCurrentRoute()?.name === 'HolePlay');
  await page.evaluate(() => tapInDev.navigationRef.goBack());
  await setOffline(page, false);

  await expect(page.getByText('Hole 10 · Gold tees')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Resume' })).toHaveCount(1);
  await expect
    .poll(async () => (await callApi(session, 'GET', '/users/me')).homeCourseId)
    .not.toBeNull();
});

test('a custom course with its tee and scorecard arrives on a second phone', async ({
  openPhone,
}) => {
  const session = await createSession();
  const page = await openPhone(session);

  await page.getByRole('button', { name: 'Play your first round' }).click();
  await page.getByRole('button', { name: 'Add a missing course' }).click();
  await page.getByRole('textbox', { name: 'Course name' }).fill('Quillfeather Farm');
  await page.getByRole('radio', { name: '9 holes' }).click();
  await page.getByRole('button', { name: 'Add course' }).click();
  await page.getByRole('button', { name: 'Add a tee' }).click();
  await page.getByRole('textbox', { name: 'Tee name' }).fill('Blue');
  await page.getByRole('button', { name: 'Add tee' }).click();
  await page.getByRole('radio', { name: '18-hole rating' }).click();
  await page.getByRole('textbox', { name: 'Course rating' }).fill('68,4');
  await page.getByRole('textbox', { name: 'Slope' }).fill('117');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: /^Blue/ }).click();
  await page.getByRole('button', { name: 'Edit scorecard' }).click();
  await page.getByLabel('Par, hole 1').fill('5');
  const parUpload = page.waitForResponse((response) =>
    /"par":5/.test(response.request().postData() ?? ''),
  );
  await page.getByRole('button', { name: 'Save scorecard' }).click();
  await parUpload;
  const secondPhone = await openPhone(session);
  await openCourse(secondPhone, 'Quillfeather Farm');

  await expect(secondPhone.getByRole('button', { name: /^Blue/ })).toContainText('68.4 / 117');
  await secondPhone.getByRole('radio', { name: 'Holes' }).click();
  await expect(secondPhone.getByRole('button', { name: 'Hole 1' })).toContainText('Par 5');
});

test('deleting a custom course removes it from Play', async ({ openPhone }) => {
  const page = await openPhone(await createSession());
  await openScreen(page, 'CourseForm', { initialName: 'Quillfeather Farm' });
  await page.getByRole('button', { name: 'Add course' }).click();
  await page.getByRole('button', { name: 'Set as home course' }).click();

  await page.getByRole('button', { name: 'Edit course' }).click();
  await page.getByRole('button', { name: 'Delete this course' }).click();
  await page.getByRole('button', { name: 'Delete course' }).click();

  await expect(page.getByRole('button', { name: 'Play your first round' })).toBeVisible();
  await expect(page.getByText('Quillfeather Farm')).toHaveCount(0);
});
