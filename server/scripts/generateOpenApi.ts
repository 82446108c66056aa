import { writeFile } from 'node:fs/promises';

import { buildApp } from '../src/app';
import { openDatabase } from '../src/db/client';

// Describing the routes runs no handler, so none of these dependencies is used.
const app = buildApp({
  db: openDatabase({}),
  mailer: { sendMail: async () => undefined },
  identityProviders: [],
  clock: Date,
  authSecret: '',
});
await app.ready();
await writeFile(
  new URL('../openapi.json', import.meta.url),
  `${JSON.stringify(app.swagger(), null, 2)}\n`,
);
await app.close();
