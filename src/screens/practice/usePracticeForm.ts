import { zodResolver } from '@hookform/resolvers/zod';
import { LIMITS, PRACTICE_TYPES } from '@tap-in/golf-rules';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import type { PracticeEntry } from '@/store/practice/practiceActions';
import { formatInteger } from '@/utils/formatNumbers';
import { createNumberField, createOptionalNumberField } from '@/utils/numberInput';

const { practiceAttempts, puttDistanceFt } = LIMITS;

const practiceSchema = z
  .object({
    type: z.enum(PRACTICE_TYPES),
    isCustomDrill: z.boolean(),
    drill: z.string().trim().min(1, 'Give your drill a name.'),
    successes: createNumberField({
      range: { min: 0, max: practiceAttempts.max },
      message: 'Enter how many you made, or 0.',
    }),
    attempts: createNumberField({
      range: practiceAttempts,
      message: `Enter ${practiceAttempts.min} to ${formatInteger(practiceAttempts.max)} attempts.`,
    }),
    puttDistanceFt: createOptionalNumberField({
      range: puttDistanceFt,
      message: `Enter whole feet from ${puttDistanceFt.min} to ${puttDistanceFt.max}.`,
    }),
    note: z.string().trim(),
  })
  .refine(({ successes, attempts }) => successes <= attempts, {
    path: ['successes'],
    message: "Makes can't be more than attempts.",
    // A field that failed still holds its text, which must not be compared as a number.
    when: ({ issues }) => issues.length === 0,
  })
  .transform(({ isCustomDrill, ...entry }) => entry);

export type PracticeInput = z.input<typeof practiceSchema>;
export type PracticeForm = UseFormReturn<PracticeInput, unknown, PracticeEntry>;

export function createPracticeInput(entry: Partial<PracticeEntry>): PracticeInput {
  return {
    type: entry.type ?? 'range',
    isCustomDrill: false,
    drill: entry.drill ?? '',
    successes: String(entry.successes ?? ''),
    attempts: String(entry.attempts ?? ''),
    puttDistanceFt: String(entry.puttDistanceFt ?? ''),
    note: entry.note ?? '',
  };
}

export function usePracticeForm(defaultValues: PracticeInput): PracticeForm {
  return useForm({ resolver: zodResolver(practiceSchema), defaultValues });
}
