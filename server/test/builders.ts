import type { CardHole, CourseEdit, PracticeSession, Shot } from '@tap-in/golf-rules';
import { buildCard } from '@tap-in/golf-rules/test';
import { randomUUID } from 'node:crypto';

import type { MappedCourse } from '../dev/generator';

export function buildPracticeSession(overrides: Partial<PracticeSession> = {}): PracticeSession {
  return {
    id: randomUUID(),
    type: 'putting',
    drill: 'Gate drill',
    attempts: 20,
    successes: 14,
    puttDistanceFt: 6,
    note: '',
    courseName: null,
    localDate: '2026-06-06',
    createdAt: 1000,
    isDeleted: false,
    updatedAt: 1000,
    ...overrides,
  };
}

export function buildCourseEdit(overrides: Partial<CourseEdit> = {}): CourseEdit {
  return {
    id: 'test-course/hole/3',
    courseId: 'test-course',
    change: { kind: 'hole', teeId: null, holeNumber: 3, par: 5, strokeIndex: null, yards: null },
    isDeleted: false,
    updatedAt: 1000,
    ...overrides,
  };
}

export function buildShot(): Shot {
  return {
    id: randomUUID(),
    start: { lat: 36.56912345678901, lng: -121.94912345678901 },
    finish: { lat: 36.57012345678901, lng: -121.94712345678901 },
    club: 'Driver',
    quality: 'good',
  };
}

/** A par 72 rated 72.0/130. Each hole runs due north and is about 90 yards per stroke of par. */
export function buildMappedCourse(): MappedCourse {
  const card = buildCard();
  const getGreenCenter = ({ yards }: CardHole) => ({ lat: yards! / 121_000, lng: 0 });
  return {
    id: 'test-course',
    name: 'Heron Creek',
    town: 'Carmel, CA',
    position: null,
    holeCount: 18,
    mappedHoleCount: 18,
    isVerified: true,
    source: 'verified',
    clubId: null,
    tees: [
      {
        id: 'men-white',
        name: 'White',
        gender: 'men',
        rating: 72,
        slope: 130,
        ratedHoleCount: 18,
        totalYards: 6480,
        holeYards: card.map((hole) => hole.yards),
        holePars: [],
        holeStrokeIndexes: [],
      },
    ],
    holes: card.map((hole) => ({
      ...hole,
      mappedYards: hole.yards,
      greenCenter: getGreenCenter(hole),
    })),
    geometry: {
      holes: card.map((hole) => ({
        number: hole.number,
        line: [{ lat: 0, lng: 0 }, getGreenCenter(hole)],
        green: null,
        fairways: [],
        tees: [],
        bunkers: [],
      })),
      water: [],
      sea: [],
    },
  };
}
