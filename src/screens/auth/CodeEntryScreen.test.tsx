import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';

import { getCurrentRouteName, renderApp } from '@test/renderApp';
import { disconnectNetwork, mockServer } from '@test/server/mockServer';
import { API_URL, createErrorResponse } from '@test/server/routing';
import { createTestUser } from '@test/server/users';

const VERIFY_URL = `${API_URL}/auth/email/verify`;

function acceptCode(expectedCode: string) {
  const { token, account } = createTestUser();
  mockServer.use(
    http.post<never, { code: string }>(VERIFY_URL, async ({ request }) =>
      (await request.json()).code === expectedCode
        ? HttpResponse.json({ token, account })
        : createErrorResponse(400, 'invalid_code'),
    ),
  );
}

function enterCode(code: string) {
  fireEvent.changeText(screen.getByLabelText('6-digit code'), code);
}

describe('CodeEntryScreen', () => {
  beforeEach(() =>
    renderApp({ user: null, route: { name: 'CodeEntry', params: { email: 'alex@example.com' } } }),
  );

  it('submits a code pasted with spaces', async () => {
    acceptCode('123456');

    enterCode(' 123 456 ');

    await waitFor(() => expect(getCurrentRouteName()).toBe('Play'));
  });

  it('clears a code that does not match', async () => {
    acceptCode('123456');

    enterCode('654321');

    expect(await screen.findByText(/That code doesn't match/)).toBeOnTheScreen();
    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
  });

  it('retries the same code after a network failure', async () => {
    disconnectNetwork();
    enterCode('123456');
    const retryButton = await screen.findByRole('button', { name: 'Try again' });
    acceptCode('123456');

    fireEvent.press(retryButton);

    await waitFor(() => expect(getCurrentRouteName()).toBe('Play'));
  });

  it('sends a new code without a delay after an expired one', async () => {
    mockServer.use(http.post(VERIFY_URL, () => createErrorResponse(400, 'code_expired')));
    enterCode('123456');
    await screen.findByText(/That code has expired/);

    fireEvent.press(screen.getByRole('button', { name: 'Send a new code' }));

    expect(await screen.findByText(/We sent a new code/)).toBeOnTheScreen();
  });
});
