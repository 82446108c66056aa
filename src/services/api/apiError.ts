import { z } from 'zod';

const apiErrorSchema = z.object({
  /** The HTTP status, or `null` when no answer came from our server. */
  status: z.number().nullable(),
  code: z.string(),
  message: z.string(),
});

export type ApiError = z.infer<typeof apiErrorSchema>;

/** Returns `null` for an error that did not come from an API call. */
export function parseApiError(error: unknown): ApiError | null {
  return apiErrorSchema.safeParse(error).data ?? null;
}

export function hasErrorStatus(error: unknown, ...statuses: number[]): boolean {
  const status = parseApiError(error)?.status;
  return typeof status === 'number' && statuses.includes(status);
}

export function isUnreachableError(error: unknown): boolean {
  return parseApiError(error)?.status === null;
}

/** A sentence for the golfer. `messagesByCode` supplies those that only the caller can word. */
export function describeError(error: unknown, messagesByCode: Record<string, string> = {}): string {
  const apiError = parseApiError(error);
  if (!apiError) return 'Something went wrong on this phone. Please try again.';
  return messagesByCode[apiError.code] ?? describeStatus(apiError.status);
}

function describeStatus(status: number | null): string {
  if (status === null) return "Can't reach Tap-In right now. Check your signal and try again.";
  if (status === 401) return 'Please sign in again.';
  if (status === 402) return 'This needs Premium.';
  if (status === 403) return "You don't have access to this.";
  if (status === 404) return "This isn't available anymore.";
  if (status === 429) return 'Too many tries. Wait a few minutes and try again.';
  if (status >= 500) return 'Tap-In is having trouble. Try again in a moment.';
  return "Tap-In couldn't accept that. Check it and try again.";
}
