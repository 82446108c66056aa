/** Shown for a value that is unknown or was not entered. */
export const BLANK = '—';

const MINUS_SIGN = '−';

/** "6,083" */
export function formatInteger(value: number | null): string {
  return formatDecimal(value, 0).replace(/\B(?=(\d{3})+$)/g, ',');
}

export function formatDecimal(value: number | null, fractionDigits = 1): string {
  if (value === null) return BLANK;
  const magnitude = Math.abs(value).toFixed(fractionDigits);
  return value < 0 && Number(magnitude) > 0 ? MINUS_SIGN + magnitude : magnitude;
}

/** Like `formatDecimal`, with a plus sign on a positive value. */
export function formatSigned(value: number | null, fractionDigits = 1): string {
  const text = formatDecimal(value, fractionDigits);
  return Number(text) > 0 ? `+${text}` : text;
}

/** `ratio` is between 0 and 1. */
export function formatPercent(ratio: number | null): string {
  return ratio === null ? BLANK : `${Math.round(ratio * 100)}%`;
}

/** "1 round" or "3 rounds". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}
