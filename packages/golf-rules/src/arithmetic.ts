export function calculateSum(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/** Returns `null` for an empty list. */
export function calculateMean(values: readonly number[]): number | null {
  return calculateRatio(calculateSum(values), values.length);
}

/** Returns `null` when `denominator` is 0, so that missing data never becomes NaN. */
export function calculateRatio(numerator: number, denominator: number): number | null {
  return denominator === 0 ? null : numerator / denominator;
}

export function convertToTenths(value: number): number {
  return Math.round(value * 10);
}

/** Half of an 18-hole rating, such as 35.85, needs hundredths to stay exact. */
export function convertToHundredths(value: number): number {
  return Math.round(value * 100);
}

/** Divides integers and rounds a tie toward positive infinity. `denominator` is positive. */
export function divideRoundingHalfUp(numerator: number, denominator: number): number {
  return Math.floor((2 * numerator + denominator) / (2 * denominator));
}

export function isPresent<Value>(value: Value | null | undefined): value is Value {
  return value !== null && value !== undefined;
}

/** Returns `null` for an empty list, and when any of `values` is unknown. */
export function sumIfAllPresent(values: readonly (number | null)[]): number | null {
  return values.length > 0 && values.every(isPresent) ? calculateSum(values) : null;
}

export function subtractIfPresent(
  minuend: number | null,
  subtrahend: number | null,
): number | null {
  return minuend === null || subtrahend === null ? null : minuend - subtrahend;
}
