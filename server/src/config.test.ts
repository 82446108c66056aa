import { expect, it } from 'vitest';

import { parseConfig } from './config';

const environment = {
  DATABASE_URL: 'postgres://tap_in:password@db.example.com/tap_in',
  AUTH_SECRET: 'x'.repeat(32),
  SMTP_URL: 'smtps://user:password@smtp.example.com',
  MAIL_FROM: 'Tap-In <sign-in@example.com>',
  PUBLIC_URL: 'https://api.example.com',
};

it('treats an empty variable as unset', () => {
  const config = parseConfig({ ...environment, PORT: '', APPLE_CLIENT_ID: '' });

  expect([config.PORT, config.APPLE_CLIENT_ID]).toEqual([4000, undefined]);
});

it('removes a trailing slash from PUBLIC_URL', () => {
  const config = parseConfig({ ...environment, PUBLIC_URL: 'https://api.example.com/' });

  expect(config.PUBLIC_URL).toBe('https://api.example.com');
});

it('names every invalid variable, without its value', () => {
  const parseInvalidConfig = () =>
    parseConfig({ ...environment, AUTH_SECRET: 'hunter2', SMTP_URL: undefined });

  expect(parseInvalidConfig).toThrow(/AUTH_SECRET.*SMTP_URL/s);
  expect(parseInvalidConfig).not.toThrow(/hunter2/);
});
