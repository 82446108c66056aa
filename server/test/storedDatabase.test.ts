import { readFile } from 'node:fs/promises';
import { describe, expect, it } from 'vitest';

import expectedResponses from './fixtures/version1.responses.json';
import { createClient, startTestServer } from './testServer';
import { prepareDatabase } from '../dev/database';

const { app, db, databaseUrl, anonymous } = await startTestServer();
const dump = await readFile(new URL('fixtures/version1.sql', import.meta.url), 'utf8');
await db.$client.query('drop schema public, drizzle cascade; create schema public');
await db.$client.query(dump);
await prepareDatabase(databaseUrl);

describe('a migrated database of version 1.0.0', () => {
  it('comes from a dump with a row in every table', () => {
    const createdTables = new Set(dump.match(/(?<=^CREATE (UNLOGGED )?TABLE )\S+/gm));
    const filledTables = new Set(dump.match(/(?<=^INSERT INTO )\S+/gm));

    expect(filledTables).toContain('drizzle.__drizzle_migrations');
    expect(filledTables).toEqual(createdTables);
  });

  it.each(expectedResponses)(
    'gives $username the stored response to $path',
    async ({ username, path, body }) => {
      const response = await createClient(app, username).get(path);

      expect(response.body).toMatchObject(body);
    },
  );

  it('continues the revisions of a sync cursor', async () => {
    const client = createClient(app, 'alex');
    const { body: changes } = await client.get('/rounds/changes');
    const [round] = changes.items;

    await client.put(`/rounds/${round.id}`, round);

    const response = await client.get(`/rounds/changes?cursor=${changes.cursor}`);
    expect(response.body.items).toEqual([round]);
  });

  it('accepts the stored sign-in code', async () => {
    const response = await anonymous.post('/auth/email/verify', {
      email: 'kit@example.com',
      code: '072036',
    });

    expect(response.body.account).toMatchObject({ username: 'kit' });
  });

  it('continues the stored rate limit counter', async () => {
    const response = await createClient(app, 'kit').get('/users/me/export');

    expect(response.status).toBe(429);
  });
});
