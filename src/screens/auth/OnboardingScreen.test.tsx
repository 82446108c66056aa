import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getCurrentRouteName, renderApp } from '@test/renderApp';
import { mockServer } from '@test/server/mockServer';
import { createErrorResponse, defineRoute } from '@test/server/routing';
import { createTestUser } from '@test/server/users';

async function renderOnboarding() {
  const user = createTestUser({ username: null, displayName: '' });
  await renderApp({ user });
  return user;
}

describe('OnboardingScreen', () => {
  it('is the only screen of an account without a username', async () => {
    await renderOnboarding();

    expect(getCurrentRouteName()).toBe('Onboarding');
    expect(screen.queryAllByRole('tab')).toEqual([]);
  });

  it('saves the normalized username and the privacy, then opens Play', async () => {
    const user = await renderOnboarding();

    fireEvent.changeText(screen.getByLabelText('Username'), ' @Birdie_Bob ');
    fireEvent.press(screen.getByRole('switch', { name: /Private account/ }));
    fireEvent.press(screen.getByRole('button', { name: 'Start playing' }));

    await waitFor(() => expect(getCurrentRouteName()).toBe('Play'));
    expect(user.account).toMatchObject({ username: 'birdie_bob', isPrivate: true });
  });

  it('names an invalid character while the username is typed', async () => {
    await renderOnboarding();

    fireEvent.changeText(screen.getByLabelText('Username'), 'birdie bob');

    expect(await screen.findByText(/Use only letters/)).toBeOnTheScreen();
  });

  it('reports a username that was taken after the availability check', async () => {
    await renderOnboarding();
    mockServer.use(
      defineRoute('patch', '/users/me', () => createErrorResponse(409, 'username_taken')),
    );
    fireEvent.changeText(screen.getByLabelText('Username'), 'bob');
    await screen.findByText('@bob is available.');

    fireEvent.press(screen.getByRole('button', { name: 'Start playing' }));

    expect(await screen.findByText(/That username is taken/)).toBeOnTheScreen();
  });
});
