import { MAX_HANDICAP_INDEX, type IndexRule } from '@tap-in/golf-rules';

import { formatHandicapIndex } from '@/utils/formatGolf';
import { formatDecimal } from '@/utils/formatNumbers';

/** "(10.3 + 11.9) ÷ 2 − 1.0 = 10.1", or `null` when the index is simply the one differential. */
export function describeIndexArithmetic(
  countedDifferentials: readonly number[],
  { usedCount, adjustment }: IndexRule,
  handicapIndex: number,
): string | null {
  if (usedCount === 1 && countedDifferentials[0] === handicapIndex) return null;

  const sum = countedDifferentials
    .map((differential) => formatDecimal(differential))
    .join(' + ')
    .replace(/\+ −/g, '− ');
  const average = usedCount === 1 ? sum : `(${sum}) ÷ ${usedCount}`;
  const expression = adjustment === 0 ? average : `${average} − ${formatDecimal(-adjustment)}`;
  const indexText = formatHandicapIndex(handicapIndex);

  if (handicapIndex === MAX_HANDICAP_INDEX) return `${expression}, up to a maximum of ${indexText}`;
  // No-break spaces keep the result from wrapping onto a line of its own.
  const equation = `${expression} = ${formatDecimal(handicapIndex)}`.replace(/\).*/, (ending) =>
    ending.replace(/ /g, '\u00A0'),
  );
  return handicapIndex < 0 ? `${equation}, written ${indexText}` : equation;
}
