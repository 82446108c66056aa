import closeWithGrace from 'close-with-grace';
import { LogController } from 'fastify';

import { buildApp } from './app';
import { parseConfig } from './config';
import { deleteExpiredRows } from './db/cleanup';
import { openDatabase } from './db/client';
import { migrateDatabase } from './db/migrate';
import { IDENTITY_PROVIDER_IDS } from './db/schema';
import { createSmtpMailer } from './mailer';
import { createIdentityProvider } from './modules/identity/providers';
import { MINUTE_MS } from './time';

const CLEANUP_INTERVAL_MS = 10 * MINUTE_MS;
const SHUTDOWN_TIMEOUT_MS = 20_000;

const config = parseConfig(process.env);
await migrateDatabase(config.DATABASE_URL, new URL('../migrations', import.meta.url));

const db = openDatabase({ connectionString: config.DATABASE_URL, max: config.DATABASE_POOL_SIZE });
const mailer = createSmtpMailer(config.SMTP_URL, config.MAIL_FROM);
const clientIds = { apple: config.APPLE_CLIENT_ID, google: config.GOOGLE_CLIENT_ID };
const identityProviders = IDENTITY_PROVIDER_IDS.flatMap((id) =>
  clientIds[id] ? [createIdentityProvider(id, clientIds[id], config.PUBLIC_URL)] : [],
);

const app = buildApp(
  { db, mailer, identityProviders, clock: Date, authSecret: config.AUTH_SECRET },
  {
    trustProxy: config.TRUSTED_PROXIES,
    // PostgreSQL quotes row values in these fields of an error.
    logger: { level: config.LOG_LEVEL, redact: ['err.detail', 'err.where'] },
    // Conditional requests are the polls of group cards. Their errors are still logged.
    logController: new LogController({
      disableRequestLogging: (request) => 'if-none-match' in request.headers,
    }),
  },
);

const cleanupTimer = setInterval(() => {
  deleteExpiredRows(db, Date.now()).catch((error: unknown) => app.log.error(error));
}, CLEANUP_INTERVAL_MS);

closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: app.log }, async ({ err, signal }) => {
  app.log[err ? 'fatal' : 'info']({ err, signal }, 'Server is shutting down');
  clearInterval(cleanupTimer);
  await app.close();
  await db.$client.end();
});

await app.listen({ host: config.HOST, port: config.PORT });
