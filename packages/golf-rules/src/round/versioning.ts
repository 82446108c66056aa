import type { Timestamp } from './types';

export interface Versioned {
  updatedAt: Timestamp;
}

/** The timestamp of an edit. It exceeds the previous one even when the clock has gone back. */
export function calculateEditTimestamp(
  previous: Versioned | null | undefined,
  now: Timestamp,
): Timestamp {
  return Math.max(now, (previous?.updatedAt ?? 0) + 1);
}

/** JSON with sorted keys, because PostgreSQL and schema parsing reorder them. */
function serializeCanonically(value: unknown): string {
  return JSON.stringify(value, (_key, member: unknown) =>
    member !== null && typeof member === 'object' && !Array.isArray(member)
      ? Object.fromEntries(Object.entries(member).sort(([a], [b]) => (a < b ? -1 : 1)))
      : member,
  );
}

/** The newer of two versions. A tie is decided by content, so every device picks the same one. */
export function selectNewer<Version extends Versioned>(first: Version, second: Version): Version {
  if (first.updatedAt !== second.updatedAt) {
    return first.updatedAt > second.updatedAt ? first : second;
  }
  // Most ties are two copies of one version, which need no sorting of keys.
  if (JSON.stringify(first) === JSON.stringify(second)) return first;
  return serializeCanonically(first) >= serializeCanonically(second) ? first : second;
}
