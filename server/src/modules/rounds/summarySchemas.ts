import {
  EXCLUSION_REASONS,
  HOLE_SELECTIONS,
  VISIBILITIES,
  type RoundSummary,
} from '@tap-in/golf-rules';
import { z } from 'zod';

import { createPageSchema } from '../../pagination';
import { countSchema, localDateSchema, timestampSchema } from '../../schemas';

const figureSchema = z.number().nullable();

const strokeTallySchema = z
  .object({ strokeCount: countSchema, holeCount: countSchema })
  .meta({ id: 'StrokeTally' });

const successTallySchema = z
  .object({ successCount: countSchema, holeCount: countSchema })
  .meta({ id: 'SuccessTally' });

const holeTalliesSchema = z
  .object({
    scores: z.object({
      eagle: countSchema,
      birdie: countSchema,
      par: countSchema,
      bogey: countSchema,
      double: countSchema,
      triple: countSchema,
    }),
    strokesByPar: z.object({ 3: strokeTallySchema, 4: strokeTallySchema, 5: strokeTallySchema }),
    fairways: z.object({ hit: countSchema, left: countSchema, right: countSchema }),
    greens: successTallySchema,
    scrambles: successTallySchema,
    putts: strokeTallySchema,
    holesByPutts: z.object({
      zero: countSchema,
      one: countSchema,
      two: countSchema,
      threePlus: countSchema,
    }),
  })
  .meta({ id: 'HoleTallies' });

export const roundSummarySchema = z
  .object({
    id: z.uuid(),
    startedAt: timestampSchema,
    localDate: localDateSchema,
    courseId: z.string(),
    courseName: z.string(),
    teeId: z.string(),
    teeName: z.string(),
    holesPlayed: z.enum(HOLE_SELECTIONS),
    holeCount: countSchema,
    rating: figureSchema,
    slope: figureSchema,
    handicapIndex: figureSchema,
    courseHandicap: figureSchema,
    par: figureSchema,
    scoredHoleCount: countSchema,
    gross: figureSchema,
    toPar: figureSchema,
    net: figureSchema,
    netToPar: figureSchema,
    adjustedGross: figureSchema,
    putts: figureSchema,
    isComplete: z.boolean(),
    isPastScore: z.boolean(),
    hasPickedUpHole: z.boolean(),
    differential: figureSchema,
    exclusionReason: z.enum(EXCLUSION_REASONS).nullable(),
    visibility: z.enum(VISIBILITIES),
    isPosted: z.boolean(),
    tallies: holeTalliesSchema,
  })
  .meta({ id: 'RoundSummary' }) satisfies z.ZodType<RoundSummary>;

export const roundSummaryPageSchema = createPageSchema(roundSummarySchema, 'RoundSummaryPage');
