import { fireEvent, screen } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';

import { renderApp } from '@test/renderApp';
import { GOOGLE_PROVIDER } from '@test/server/authProviders';
import { disconnectNetwork, mockServer } from '@test/server/mockServer';
import { API_URL, createErrorResponse, defineRoute } from '@test/server/routing';

function submitEmail(email: string) {
  fireEvent.changeText(screen.getByLabelText('Email address'), email);
  fireEvent.press(screen.getByRole('button', { name: 'Email me a code' }));
}

describe('WelcomeScreen', () => {
  it('trims and lowercases the address', async () => {
    await renderApp({ user: null });

    submitEmail(' Alex@Example.com ');

    expect(await screen.findByText('alex@example.com')).toBeOnTheScreen();
  });

  it('refuses a malformed address', async () => {
    await renderApp({ user: null });

    submitEmail('alex@example');

    expect(await screen.findByText(/Enter an email address like/)).toBeOnTheScreen();
  });

  it('says when the server is unreachable', async () => {
    disconnectNetwork();
    await renderApp({ user: null });

    submitEmail('alex@example.com');

    expect(await screen.findByText(/Can't reach Tap-In/)).toBeOnTheScreen();
  });

  it('explains an expired session and prefills its address', async () => {
    mockServer.use(defineRoute('get', '/users/me', () => createErrorResponse(401, 'unauthorized')));

    await renderApp();

    expect(await screen.findByText('Please sign in again')).toBeOnTheScreen();
    expect(screen.getByLabelText('Email address')).toHaveDisplayValue('alex@example.com');
  });
});

describe('WelcomeScreen with only Google configured', () => {
  beforeEach(() => {
    mockServer.use(
      http.get(`${API_URL}/auth/providers`, () => HttpResponse.json({ items: [GOOGLE_PROVIDER] })),
    );
  });

  it('shows no button for Apple', async () => {
    await renderApp({ user: null });

    await screen.findByRole('button', { name: 'Continue with Google' });

    expect(screen.queryByRole('button', { name: 'Continue with Apple' })).toBeNull();
  });

  it('says when the sign-in was canceled', async () => {
    const { services } = await renderApp({ user: null });
    services.identityProvider.requestCredentials.mockResolvedValue(null);

    fireEvent.press(await screen.findByRole('button', { name: 'Continue with Google' }));

    expect(await screen.findByText('Google sign-in was canceled.')).toBeOnTheScreen();
  });

  it('names an unverified email as the cause of a refusal', async () => {
    mockServer.use(
      http.post(`${API_URL}/auth/google`, () => createErrorResponse(400, 'email_not_verified')),
    );
    const { services } = await renderApp({ user: null });
    services.identityProvider.requestCredentials.mockResolvedValue({
      idToken: 'token',
      nonceSecret: 'secret',
    });

    fireEvent.press(await screen.findByRole('button', { name: 'Continue with Google' }));

    expect(await screen.findByText(/Google hasn't verified your email/)).toBeOnTheScreen();
  });
});
