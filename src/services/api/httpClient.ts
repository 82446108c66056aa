import type { z } from 'zod';

import { parseApiError, type ApiError } from './apiError';

/** A course has one bar of signal more often than none, so a request must not wait forever. */
const REQUEST_TIMEOUT_MS = 15_000;

export interface ApiConnection {
  apiUrl: string;
  token: string | null;
}

export interface ApiRequest {
  url: string;
  method?: string;
  params?: Record<string, string | number | boolean | null | undefined>;
  body?: unknown;
  /** The ETag of a stored response. The result's `data` is `null` while that response is current. */
  ifNoneMatch?: string;
}

export type ApiResult =
  { data: unknown; error?: undefined } | { error: ApiError; data?: undefined };

function buildUrl(apiUrl: string, { url, params = {} }: ApiRequest): string {
  const entries = Object.entries(params).flatMap(([name, value]) =>
    value === undefined || value === null ? [] : [[name, String(value)]],
  );
  return entries.length === 0 ? apiUrl + url : `${apiUrl}${url}?${new URLSearchParams(entries)}`;
}

function createUnreachableError(message: string): ApiError {
  return { status: null, code: 'unreachable', message };
}

/** Never rejects. An answer that is not our server's, such as a Wi-Fi sign-in page, counts as unreachable. */
export async function sendRequest(
  { apiUrl, token }: ApiConnection,
  request: ApiRequest,
): Promise<ApiResult> {
  const controller = new AbortController();
  const timeout = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(buildUrl(apiUrl, request), {
      method: request.method ?? 'GET',
      headers: {
        ...(token !== null && { Authorization: `Bearer ${token}` }),
        ...(request.body !== undefined && { 'Content-Type': 'application/json' }),
        ...(request.ifNoneMatch !== undefined && { 'If-None-Match': request.ifNoneMatch }),
      },
      body: JSON.stringify(request.body),
      signal: controller.signal,
    });
    const { ok, status } = response;
    if (status === 204 || status === 304) return { data: null };
    const body = await response.json();
    if (ok) return { data: body };
    return {
      error:
        parseApiError({ ...body, status }) ??
        createUnreachableError(`unrecognized response with status ${status}`),
    };
  } catch (error) {
    return { error: createUnreachableError(String(error)) };
  } finally {
    clearTimeout(timeout);
  }
}

/** For services that run outside the store. Rejects with an `ApiError`. */
export async function fetchValidated<Data>(
  connection: ApiConnection,
  request: ApiRequest,
  schema: z.ZodType<Data>,
): Promise<Data> {
  const { data, error } = await sendRequest(connection, request);
  if (error) throw error;
  return schema.parse(data);
}
