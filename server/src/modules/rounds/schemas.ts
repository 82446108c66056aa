import {
  calculateRatingRange,
  FAIRWAY_RESULTS,
  GENDERS,
  HOLE_SELECTIONS,
  LIMITS,
  PUTT_BANDS,
  ROUND_STATUSES,
  SHOT_QUALITIES,
  VISIBILITIES,
  type Round,
  type ScoringSetup,
} from '@tap-in/golf-rules';
import { z } from 'zod';

import {
  createIntegerSchema,
  createTextSchema,
  geoPointSchema,
  holeNumberSchema,
  localDateSchema,
  textIdSchema,
  timestampSchema,
} from '../../schemas';
import { createChangesSchema } from '../sync/schemas';

// The app dead-letters a refused round, so these schemas accept everything that it can produce.

/** Two nines join their course and tee names, so a snapshot can exceed the limit of one name. */
export const snapshotNameSchema = createTextSchema(3 * LIMITS.courseNameLength.max);

export const noteSchema = createTextSchema(LIMITS.noteLength.max);

export const cardHoleSchema = z
  .object({
    number: holeNumberSchema,
    par: createIntegerSchema(LIMITS.par).nullable(),
    strokeIndex: createIntegerSchema(LIMITS.strokeIndex).nullable(),
    yards: createIntegerSchema({ min: 1, max: 9999 }).nullable(),
    courseId: textIdSchema,
    courseHoleNumber: createIntegerSchema({ min: 1, max: 99 }),
  })
  .meta({ id: 'CardHole' });

const shotSchema = z
  .object({
    id: textIdSchema,
    start: geoPointSchema,
    finish: geoPointSchema.nullable(),
    club: createTextSchema(LIMITS.nameLength.max).nullable(),
    quality: z.enum(SHOT_QUALITIES).nullable(),
  })
  .meta({ id: 'Shot' });

/** The part of a hole score that other users may see. */
export const holeEntrySchema = z
  .object({
    holeNumber: holeNumberSchema,
    strokes: createIntegerSchema(LIMITS.strokes).nullable(),
    isPickedUp: z.boolean(),
    putts: createIntegerSchema({ min: 0, max: LIMITS.strokes.max }).nullable(),
    fairway: z.enum(FAIRWAY_RESULTS).nullable(),
  })
  .superRefine(({ strokes, putts }, context) => {
    if (strokes !== null && putts !== null && putts > strokes) {
      context.addIssue(`putts must be between 0 and ${strokes}, received ${putts}`);
    }
  })
  .meta({ id: 'HoleEntry' });

export const holeScoreSchema = holeEntrySchema
  .safeExtend({
    firstPuttBand: z.enum(PUTT_BANDS).nullable(),
    note: noteSchema,
    shots: z.array(shotSchema).max(LIMITS.shotsPerHole.max),
    updatedAt: timestampSchema,
  })
  .meta({ id: 'HoleScore' });

export function checkRating(
  rating: number | null,
  holeCount: 9 | 18,
  context: z.RefinementCtx,
): void {
  const { min, max } = calculateRatingRange(null, holeCount);
  if (rating !== null && (rating < min || rating > max)) {
    context.addIssue(`rating must be between ${min} and ${max}, received ${rating}`);
  }
}

export function checkCardAndRating(
  { card, rating }: Pick<ScoringSetup, 'card' | 'rating'>,
  context: z.RefinementCtx,
): void {
  const holeCount = card.length;
  if (holeCount !== 9 && holeCount !== 18) {
    context.addIssue(`card must have 9 or 18 holes, received ${holeCount}`);
    return;
  }
  if (new Set(card.map((hole) => hole.number)).size !== holeCount) {
    context.addIssue('card must not repeat a hole number');
  }
  checkRating(rating, holeCount, context);
}

export const scoringSetupSchema = z
  .object({
    card: z.array(cardHoleSchema).max(18),
    rating: z.number().nullable(),
    slope: createIntegerSchema(LIMITS.slope).nullable(),
    // The formula has no minimum: 18 strokes on a tee rated 88.0/55 give a differential of -143.8.
    handicapIndex: z.number().min(-150).max(54).nullable(),
    manualCourseHandicap: createIntegerSchema(LIMITS.courseHandicap).nullable(),
  })
  .superRefine(checkCardAndRating)
  .meta({ id: 'ScoringSetup' });

export const roundSetupSchema = scoringSetupSchema
  .safeExtend({
    courseId: textIdSchema,
    courseName: snapshotNameSchema,
    teeId: textIdSchema,
    teeName: snapshotNameSchema,
    gender: z.enum(GENDERS),
    holesPlayed: z.enum(HOLE_SELECTIONS),
    startingHole: holeNumberSchema,
    countsForHandicap: z.boolean(),
    localDate: localDateSchema,
    isTrackingPuttsAndFairways: z.boolean(),
    pastScoreTotal: createIntegerSchema({ min: 1, max: 18 * LIMITS.strokes.max }).nullable(),
    groupId: z.uuid().nullable(),
    updatedAt: timestampSchema,
  })
  .meta({ id: 'RoundSetup' });

const roundProgressSchema = z
  .object({
    status: z.enum(ROUND_STATUSES),
    currentHole: holeNumberSchema,
    finishedAt: timestampSchema.nullable(),
    updatedAt: timestampSchema,
  })
  .meta({ id: 'RoundProgress' });

const roundSharingSchema = z
  .object({
    note: noteSchema,
    visibility: z.enum(VISIBILITIES),
    postedAt: timestampSchema.nullable(),
    updatedAt: timestampSchema,
  })
  .meta({ id: 'RoundSharing' });

export const roundSchema = z
  .object({
    id: z.uuid(),
    startedAt: timestampSchema,
    setup: roundSetupSchema,
    progress: roundProgressSchema,
    sharing: roundSharingSchema,
    holes: z.array(holeScoreSchema).max(18),
  })
  .meta({ id: 'Round' }) satisfies z.ZodType<Round>;

export const roundChangesSchema = createChangesSchema(roundSchema, 'RoundChanges');
