import { LIMITS, type NumberRange } from '@tap-in/golf-rules';
import { z } from 'zod';

/** Reads a typed number, with a decimal point or comma. Returns `null` for anything else. */
export function parseNumber(input: string): number | null {
  const text = input.trim().replace(',', '.');
  return /^(\d+\.?\d*|\.\d+)$/.test(text) ? Number(text) : null;
}

/** "+2" is a plus handicap, which is −2 in code. */
function parseHandicap(input: string): number | null {
  const text = input.trim();
  const isPlusHandicap = text.startsWith('+');
  const magnitude = parseNumber(isPlusHandicap ? text.slice(1) : text);
  return isPlusHandicap && magnitude ? -magnitude : magnitude;
}

interface NumberFieldOptions {
  range: NumberRange;
  /** Shown beside the field for any input that is not a number in `range`. */
  message: string;
  fractionDigits?: number;
  parse?: (input: string) => number | null;
}

/** The form schema of a number that may be left blank. */
export function createOptionalNumberField({
  range,
  message,
  fractionDigits = 0,
  parse = parseNumber,
}: NumberFieldOptions): z.ZodType<number | null, string> {
  function isValid(value: number | null): boolean {
    if (value === null || value < range.min || value > range.max) return false;
    return Number(value.toFixed(fractionDigits)) === value;
  }

  return z
    .string()
    .refine((input) => input.trim() === '' || isValid(parse(input)), message)
    .transform((input) => parse(input));
}

/** The form schema of a required number. */
export function createNumberField(options: NumberFieldOptions): z.ZodType<number, string> {
  return createOptionalNumberField(options).pipe(z.number(options.message));
}

export const courseHandicapField = createOptionalNumberField({
  range: LIMITS.courseHandicap,
  message: `Enter a whole number up to ${LIMITS.courseHandicap.max}, or a plus handicap like +2.`,
  parse: parseHandicap,
});
