import { LIMITS, type HoleFigureName, type NumberRange } from '@tap-in/golf-rules';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { createOptionalNumberField } from '@/utils/numberInput';

export const FIGURE_COLUMNS: { name: HoleFigureName; label: string }[] = [
  { name: 'par', label: 'Par' },
  { name: 'strokeIndex', label: 'Stroke index' },
  { name: 'yards', label: 'Yards' },
];

function createFigureField(subject: string, range: NumberRange): z.ZodType<number | null, string> {
  return createOptionalNumberField({
    range,
    message: `${subject} is a whole number from ${range.min} to ${range.max}.`,
  });
}

export const cardSchema = z.object({
  holes: z.array(
    z.object({
      par: createFigureField('Par', LIMITS.par),
      strokeIndex: createFigureField('Stroke index', LIMITS.strokeIndex),
      yards: createFigureField('Yardage', LIMITS.holeYards),
    }),
  ),
});

export type CardForm = UseFormReturn<
  z.input<typeof cardSchema>,
  unknown,
  z.output<typeof cardSchema>
>;
