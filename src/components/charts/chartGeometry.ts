import { calculateSum } from '@tap-in/golf-rules';

export type Point = [x: number, y: number];
export type Domain = [min: number, max: number];

/** The extent of `values`, widened around its middle to at least `minSpan`. */
export function calculateDomain(values: readonly number[], minSpan: number): Domain {
  const min = values.reduce((lowest, value) => Math.min(lowest, value), Infinity);
  const max = values.reduce((highest, value) => Math.max(highest, value), -Infinity);
  const padding = Math.max(minSpan - (max - min), 0) / 2;
  return [min - padding, max + padding];
}

/** Splits `points` into at most `bucketCount` consecutive runs, and returns the mean of each. */
export function averagePoints(points: readonly Point[], bucketCount: number): Point[] {
  const count = Math.min(bucketCount, points.length);
  return Array.from({ length: count }, (_, index) => {
    const bucket = points.slice(
      Math.floor((index * points.length) / count),
      Math.floor(((index + 1) * points.length) / count),
    );
    return [
      calculateSum(bucket.map(([x]) => x)) / bucket.length,
      calculateSum(bucket.map(([, y]) => y)) / bucket.length,
    ];
  });
}
