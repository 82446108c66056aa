// Drops the database at `DATABASE_URL`. The dev entry creates it again at its next start.
import { escapeIdentifier } from 'pg';

import { DATABASE_URL, getDatabaseName, runAsAdministrator } from './database';

await runAsAdministrator((client) =>
  client.query(
    `drop database if exists ${escapeIdentifier(getDatabaseName(DATABASE_URL))} with (force)`,
  ),
);
