import cors from '@fastify/cors';
import closeWithGrace from 'close-with-grace';
import { existsSync } from 'node:fs';

import { DATABASE_URL, prepareDatabase } from './database';
import { seedDemoData } from './demo';
import { CATALOG_PATH, readDemoCourses } from './demo/courses';
import { eventRoutes } from './eventRoutes';
import { createLocalIdentityProvider, localIdentityRoutes } from './identityProvider';
import { devRoutes } from './routes';
import { startSmtpSink } from './smtpSink';
import { buildApp } from '../src/app';
import { openDatabase } from '../src/db/client';
import type { AppDependencies } from '../src/dependencies';
import { createSmtpMailer } from '../src/mailer';

const port = Number(process.env.PORT || 4000);

await prepareDatabase(DATABASE_URL).catch((error: Error) => {
  console.error(
    error.cause instanceof Error ? `Migration failed: ${error.cause.message}.` : error.message,
  );
  process.exit(1);
});

const db = openDatabase({ connectionString: DATABASE_URL });
if (process.env.DEMO_DATA !== 'off') {
  if (existsSync(CATALOG_PATH)) {
    await seedDemoData({ db, courses: await readDemoCourses(), now: Date.now() });
  } else {
    console.warn('Demo data needs assets/catalog.db: run `npm run catalog:build` and restart.');
  }
}

const smtpSink = await startSmtpSink(({ to, code }) =>
  console.log(`Sign-in code for ${to}: ${code}`),
);
const localIdentity = await createLocalIdentityProvider(`http://localhost:${port}`, Date);
const dependencies: AppDependencies = {
  db,
  mailer: createSmtpMailer(smtpSink.url, 'Tap-In <sign-in@example.com>'),
  identityProviders: localIdentity.providers,
  clock: Date,
  authSecret: 'development',
};

const app = buildApp(dependencies, {
  logger: { level: process.env.LOG_LEVEL || 'warn' },
  forceCloseConnections: true,
});
app.register(cors, {
  methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
  exposedHeaders: ['ETag', 'Retry-After'],
  maxAge: 3600,
});
// Authentication and rate limits refuse a request before the CORS hook runs. Without this header a
// browser reports their 401 or 429 as a network failure.
app.addHook('onSend', async (_request, reply) => {
  reply.header('Access-Control-Allow-Origin', '*');
});
app.register(devRoutes, { ...dependencies, smtpSink });
app.register(eventRoutes, dependencies);
app.register(localIdentityRoutes, localIdentity);

closeWithGrace(async ({ err }) => {
  if (err) console.error(err);
  await app.close();
  await Promise.all([smtpSink.close(), db.$client.end()]);
});

// Every interface, so that a phone on the same network can connect.
await app.listen({ host: '0.0.0.0', port });
console.log(`Tap-In server is listening on http://localhost:${port}`);
