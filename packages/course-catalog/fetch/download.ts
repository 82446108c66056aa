import { setTimeout as sleep } from 'node:timers/promises';

const USER_AGENT = 'Tap-In-course-catalog/1.0 (golf app; build-time download of golf features)';
/** Longer than the timeout in the Overpass queries, so that the server reports its own first. */
const REQUEST_TIMEOUT_MS = 10 * 60_000;
const RETRYABLE_STATUSES = [429, 504];
const MAX_ATTEMPT_COUNT = 6;

export interface DownloadOptions {
  /** The delay before the first retry, when the server sends no Retry-After. It doubles each time. */
  retryDelayMs: number;
  onProgress: (message: string) => void;
}

/** Sends a GET, or a POST of `form`, and waits and retries while the server is busy. */
export async function downloadText(
  url: string,
  form: URLSearchParams | null,
  options: DownloadOptions,
): Promise<string> {
  for (let attempt = 1; ; attempt += 1) {
    const response = await fetch(url, {
      method: form ? 'POST' : 'GET',
      body: form,
      headers: { 'User-Agent': USER_AGENT },
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    const text = await response.text();
    if (response.ok) return text;
    if (!RETRYABLE_STATUSES.includes(response.status) || attempt === MAX_ATTEMPT_COUNT) {
      throw new Error(`${url} responded with status ${response.status}`);
    }
    const delayMs =
      Number(response.headers.get('Retry-After')) * 1000 ||
      options.retryDelayMs * 2 ** (attempt - 1);
    options.onProgress(`Status ${response.status}. Retrying in ${Math.ceil(delayMs / 1000)} s.`);
    await sleep(delayMs);
  }
}
