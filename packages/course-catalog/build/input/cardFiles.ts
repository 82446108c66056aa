import { calculateSum } from '@tap-in/golf-rules';
import { z } from 'zod';

import championshipCards from '../../data/championship-cards.json';
import { parseCourseName, repairCardName } from '../names/nameParsing';
import type { Card, CardTee, HoleCount } from '../types';

const GENDERS = ['men', 'women'] as const;
const WOMENS_TEE_PATTERN = /lad(y|ies)|women/i;

const ratingSchema = z.object({ rating: z.number().nullable(), slope: z.number().nullable() });

const scorecardTeeSchema = z.object({
  name: z.string(),
  totalYards: z.number().nullable(),
  yardages: z.array(z.number().nullable()).nullable(),
  ratings: z.partialRecord(z.enum(GENDERS), ratingSchema),
  ratedHoles: z.literal([9, 18]).optional(),
});

const scorecardFileSchema = z.object({
  courses: z.array(
    z.object({
      id: z.string(),
      name: z.string(),
      city: z.string().nullable(),
      location: z.object({ lat: z.number(), lng: z.number() }),
      holes: z.array(z.object({ par: z.number(), handicap: z.number().nullable() })),
      tees: z.array(scorecardTeeSchema),
    }),
  ),
});

/** Returns one tee per rated gender, or one unrated tee. */
function convertTee(tee: z.infer<typeof scorecardTeeSchema>, holeCount: HoleCount): CardTee[] {
  const ratedGenders = GENDERS.filter((gender) => tee.ratings[gender]);
  const defaultGender = WOMENS_TEE_PATTERN.test(tee.name) ? 'women' : 'men';
  return (ratedGenders.length > 0 ? ratedGenders : ([defaultGender] as const)).map((gender) => ({
    name: tee.name.trim().replace(/'S\b/, "'s"),
    gender,
    rating: tee.ratings[gender]?.rating ?? null,
    slope: tee.ratings[gender]?.slope ?? null,
    ratedHoleCount: tee.ratedHoles ?? holeCount,
    totalYards: tee.totalYards,
    holeYards: tee.yardages ?? [],
  }));
}

export function parseScorecards(text: string, state: string): Card[] {
  return scorecardFileSchema.parse(JSON.parse(text)).courses.map((course) => {
    const holeCount = course.holes.length > 9 ? 18 : 9;
    const name = repairCardName(course.name);

    return {
      id: `scorecard/${state}/${course.id}`,
      name,
      ...parseCourseName(name),
      city: course.city,
      state,
      position: [course.location.lng, course.location.lat],
      holeCount,
      pars: course.holes.map((hole) => hole.par),
      strokeIndexes: course.holes.flatMap((hole) => hole.handicap ?? []),
      tees: course.tees.flatMap((tee) => convertTee(tee, holeCount)),
      isVerified: false,
      distantCopyNames: [],
      facility: null,
    };
  });
}

export function listChampionshipCards(): Card[] {
  return championshipCards.map((card) => ({
    id: `championship/${card.state}/${card.name}`,
    name: card.name,
    ...parseCourseName(card.name),
    city: card.town,
    state: card.state,
    position: [card.lng, card.lat],
    holeCount: 18,
    pars: card.pars,
    strokeIndexes: card.strokeIndexes,
    tees: card.tees.map(({ name, gender, rating, slope, yards }) => ({
      name,
      gender: z.enum(GENDERS).parse(gender),
      rating,
      slope,
      ratedHoleCount: 18,
      totalYards: calculateSum(yards),
      holeYards: yards,
    })),
    isVerified: true,
    distantCopyNames: [],
    facility: null,
  }));
}
