const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/tap_in_dev';

export const API_PORT = Number(process.env.E2E_PORT ?? 4100);
export const APP_PORT = API_PORT + 1;
export const API_URL = `http://localhost:${API_PORT}`;
export const APP_URL = `http://localhost:${APP_PORT}`;

/** A database of the test run's own, on the server that `DATABASE_URL` names. */
export function getDatabaseUrl() {
  const url = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  url.pathname = `tap_in_e2e_${API_PORT}`;
  return url.href;
}
