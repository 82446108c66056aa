import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import { afterAll, expect, it, onTestFinished } from 'vitest';

import { createTestDatabase } from './testServer';
import { startSmtpSink } from '../dev/smtpSink';

const { databaseUrl } = await createTestDatabase();
const smtpSink = await startSmtpSink();
afterAll(() => smtpSink.close());
await promisify(execFile)(process.execPath, ['--import', 'tsx', 'scripts/build.ts']);

async function startProductionServer() {
  const child = spawn(process.execPath, ['dist/main.js'], {
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      DATABASE_URL: databaseUrl,
      AUTH_SECRET: 'x'.repeat(32),
      SMTP_URL: smtpSink.url,
      MAIL_FROM: 'sign-in@example.com',
      PUBLIC_URL: 'https://api.example.com',
      HOST: '127.0.0.1',
      PORT: '0',
    },
  });
  onTestFinished(() => {
    child.kill();
  });
  for await (const line of createInterface(child.stdout)) {
    const url = line.match(/http:\/\/[\d.:]+/)?.[0];
    if (url) return { child, url };
  }
  throw new Error('the server exited before listening');
}

it('contains no development code', async () => {
  const { sources } = JSON.parse(await readFile('dist/main.js.map', 'utf8'));

  expect(sources).toContain('../src/main.ts');
  expect(sources.filter((source) => /\/(dev|test)\//.test(source))).toEqual([]);
});

it('sends a sign-in code over SMTP', async () => {
  const { url } = await startProductionServer();

  await fetch(`${url}/auth/email/code`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ email: 'golfer@example.com' }),
  });

  expect(smtpSink.findLatestCode('golfer@example.com')?.code).toMatch(/^\d{6}$/);
});

it('exits with status 0 on SIGTERM', async () => {
  const { child, url } = await startProductionServer();
  await fetch(`${url}/health`);

  child.kill('SIGTERM');

  expect(await once(child, 'exit')).toEqual([0, null]);
});
