import { GENDERS, LIMITS, type CourseEdit } from '@tap-in/golf-rules';
import { z } from 'zod';

import {
  createIntegerSchema,
  createTextSchema,
  geoPointSchema,
  textIdSchema,
  timestampSchema,
} from '../../schemas';
import { cardHoleSchema, checkRating } from '../rounds/schemas';
import { createChangesSchema } from '../sync/schemas';

const { courseHoleNumber, par, strokeIndex, yards } = cardHoleSchema.shape;
const nameSchema = createTextSchema(LIMITS.courseNameLength.max);
const holeCountSchema = z.literal([9, 18]);

const customCourseEditSchema = z
  .object({
    kind: z.literal('course'),
    name: nameSchema,
    town: nameSchema,
    position: geoPointSchema.nullable(),
    holeCount: holeCountSchema,
  })
  .meta({ id: 'CustomCourseEdit' });

const teeEditSchema = z
  .object({
    kind: z.literal('tee'),
    teeId: textIdSchema,
    name: nameSchema,
    gender: z.enum(GENDERS),
    rating: z.number().nullable(),
    slope: createIntegerSchema(LIMITS.slope).nullable(),
    ratedHoleCount: holeCountSchema,
  })
  .superRefine((tee, context) => checkRating(tee.rating, tee.ratedHoleCount, context))
  .meta({ id: 'TeeEdit' });

const holeEditSchema = z
  .object({
    kind: z.literal('hole'),
    teeId: textIdSchema.nullable(),
    holeNumber: courseHoleNumber,
    par,
    strokeIndex,
    yards,
  })
  .meta({ id: 'HoleEdit' });

const greenEditSchema = z
  .object({ kind: z.literal('green'), holeNumber: courseHoleNumber, center: geoPointSchema })
  .meta({ id: 'GreenEdit' });

export const courseEditSchema = z
  .object({
    id: textIdSchema,
    courseId: textIdSchema,
    change: z.discriminatedUnion('kind', [
      customCourseEditSchema,
      teeEditSchema,
      holeEditSchema,
      greenEditSchema,
    ]),
    isDeleted: z.boolean(),
    updatedAt: timestampSchema,
  })
  .meta({ id: 'CourseEdit' }) satisfies z.ZodType<CourseEdit>;

export const courseEditChangesSchema = createChangesSchema(courseEditSchema, 'CourseEditChanges');
