import { calculateDomain } from './chartGeometry';

/** The spoken summary of a series whose `values` are ordered oldest first. */
export function describeTrend(
  title: string,
  values: readonly number[],
  formatValue: (value: number | null) => string,
): string {
  const [first, latest, lowest, highest] = [
    values[0],
    values.at(-1),
    ...calculateDomain(values, 0),
  ].map((value) => formatValue(value ?? null));

  return values.length > 1
    ? `${title}: from ${first} to ${latest}, lowest ${lowest}, highest ${highest}`
    : `${title}: ${latest} so far`;
}
