import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildPracticeSession } from '@test/buildPracticeSession';
import { createTestServices } from '@test/createTestServices';
import { renderApp } from '@test/renderApp';
import { createTestUser } from '@test/server/users';

const route = { name: 'Practice' } as const;

async function pressInOrder(...labels: (string | RegExp)[]) {
  for (const label of labels) await userEvent.press(await screen.findByText(label));
}

describe('Practice', () => {
  it('counts makes and misses, and syncs the session', async () => {
    const user = createTestUser();
    await renderApp({ user, route: { ...route, params: { courseName: 'Heron Creek' } } });

    await pressInOrder('Putting', 'Gate drill', 'Made', 'Missed', 'Made', 'Save session');

    expect(await screen.findByText(/2 of 3 · 6 ft/)).toBeOnTheScreen();
    await waitFor(() =>
      expect(user.practice.listItems()).toMatchObject([
        { drill: 'Gate drill', successes: 2, attempts: 3, courseName: 'Heron Creek' },
      ]),
    );
  });

  it('lists a saved session while a position request is pending', async () => {
    const services = createTestServices();
    jest.spyOn(services.locationService, 'getPermission').mockResolvedValue('granted');
    jest
      .spyOn(services.locationService, 'getCurrentReading')
      .mockReturnValue(new Promise(() => {}));
    await renderApp({ services, route });

    await pressInOrder('Made', 'Save session');

    expect(await screen.findByText(/· 1 of 1$/)).toBeOnTheScreen();
  });

  it('undoes taps in reverse order', async () => {
    await renderApp({ route });
    await pressInOrder('Made', 'Made', 'Missed');

    await userEvent.press(screen.getByLabelText('Undo last ball'));
    await userEvent.press(screen.getByLabelText('Undo last ball'));

    expect(screen.getByText('1 of 1')).toBeOnTheScreen();
  });

  it('refuses successes above attempts and keeps the input', async () => {
    await renderApp({ route });
    await userEvent.paste(await screen.findByLabelText('Makes'), '12');
    await userEvent.paste(screen.getByLabelText('Attempts'), '9');

    await pressInOrder('Save session');

    expect(await screen.findByText("Makes can't be more than attempts.")).toBeOnTheScreen();
    expect(screen.getByLabelText('Makes')).toHaveDisplayValue('12');
    expect(await screen.findByText('No sessions yet')).toBeOnTheScreen();
  });

  it('offers a named drill again as a recent one', async () => {
    await renderApp({ route });
    await pressInOrder('Name your own');
    await userEvent.paste(screen.getByLabelText('Drill name'), '  Stingers ');

    await pressInOrder('Made', 'Save session');

    expect(await screen.findByRole('radio', { name: 'Stingers' })).toBeChecked();
  });

  it('charts the success rate of the selected drill only', async () => {
    const user = createTestUser();
    user.practice.saveItem(buildPracticeSession({ createdAt: 1, successes: 10 }));
    user.practice.saveItem(buildPracticeSession({ createdAt: 2, successes: 1, drill: 'Lags' }));
    user.practice.saveItem(buildPracticeSession({ createdAt: 3, successes: 16 }));

    await renderApp({ user, route });

    expect(
      await screen.findByLabelText('Success rate: from 50% to 80%, lowest 50%, highest 80%'),
    ).toBeOnTheScreen();
  });

  it('edits a session', async () => {
    const user = createTestUser();
    user.practice.saveItem(buildPracticeSession());
    await renderApp({ user, route });

    await pressInOrder(/14 of 20/, 'Edit session', 'Made', 'Save changes');

    expect(await screen.findByText(/15 of 21 · 6 ft/)).toBeOnTheScreen();
  });

  it('deletes a session after confirmation', async () => {
    const user = createTestUser();
    user.practice.saveItem(buildPracticeSession());
    await renderApp({ user, route });

    await pressInOrder(/14 of 20/, 'Delete', 'Delete session');

    expect(await screen.findByText('No sessions yet')).toBeOnTheScreen();
    await waitFor(() => expect(user.practice.listItems()).toMatchObject([{ isDeleted: true }]));
  });

  it('asks before leaving with an unsaved count', async () => {
    await renderApp({ route });
    await pressInOrder('Made');

    await userEvent.press(screen.getByLabelText('Back'));

    expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
  });
});
