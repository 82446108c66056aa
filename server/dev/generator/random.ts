import { faker } from '@faker-js/faker/locale/base';

/** Approximately normal, and never more than three standard deviations from `mean`. */
export function sampleNormal(mean: number, standardDeviation: number): number {
  const sampleUniform = (): number => faker.number.float({ min: -1, max: 1 });
  return mean + standardDeviation * (sampleUniform() + sampleUniform() + sampleUniform());
}

/** Picks `values[index]` with a probability proportional to `weights[index]`. */
export function sampleWeighted<Value>(values: readonly Value[], weights: readonly number[]): Value {
  const options = values.map((value, index) => ({ value, weight: weights[index] ?? 0 }));
  return faker.helpers.weightedArrayElement(options.filter(({ weight }) => weight > 0));
}
