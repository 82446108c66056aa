import type { SeasonPlan } from '../generator';
import type { TestLogin } from '../testUsers';

export interface GolferDefinition {
  login: TestLogin;
  season: Pick<SeasonPlan, 'gender' | 'roundCount' | 'initialIndex' | 'finalIndex'>;
  detailLevel?: SeasonPlan['detailLevel'];
  /** An index into the demo courses. */
  homeCourseIndex: number;
  lastRound: { startedHoursAgo: number; note: string };
}

/** Invented people, by username. `alex` and `sam` are the dev menu's test logins. */
export const GOLFERS = {
  alex: {
    login: { displayName: 'Alex Morgan', isPremium: true },
    season: { gender: 'men', roundCount: 60, initialIndex: 18, finalIndex: 12 },
    detailLevel: 'shots',
    homeCourseIndex: 0,
    lastRound: { startedHoursAgo: 52, note: 'The range work is starting to show.' },
  },
  sam: {
    login: { displayName: 'Sam Rivera', isPremium: false },
    season: { gender: 'men', roundCount: 25, initialIndex: 21, finalIndex: 18 },
    homeCourseIndex: 2,
    lastRound: { startedHoursAgo: 100, note: 'Finished with the ball I started with.' },
  },
  priya: {
    login: { displayName: 'Priya Raman', isPremium: true },
    season: { gender: 'women', roundCount: 22, initialIndex: 10, finalIndex: 8 },
    homeCourseIndex: 0,
    lastRound: {
      startedHoursAgo: 6.5,
      note: 'Two clubs of wind on 7 and not a cloud. Never washing this glove.',
    },
  },
  tom: {
    login: { displayName: 'Tom Keller' },
    season: { gender: 'men', roundCount: 18, initialIndex: 15, finalIndex: 16 },
    homeCourseIndex: 1,
    lastRound: { startedHoursAgo: 30, note: 'The first five holes won again.' },
  },
  june: {
    login: { displayName: 'June Okafor' },
    season: { gender: 'women', roundCount: 20, initialIndex: 0, finalIndex: -2 },
    homeCourseIndex: 3,
    lastRound: { startedHoursAgo: 56, note: 'Last tune-up before the club championship.' },
  },
  luis: {
    login: { displayName: 'Luis Soto' },
    season: { gender: 'men', roundCount: 12, initialIndex: 25, finalIndex: 22 },
    detailLevel: 'strokes',
    homeCourseIndex: 2,
    lastRound: { startedHoursAgo: 78, note: '' },
  },
  mia: {
    login: { displayName: 'Mia Berg', isPrivate: true },
    season: { gender: 'women', roundCount: 8, initialIndex: 20, finalIndex: 19 },
    homeCourseIndex: 1,
    lastRound: { startedHoursAgo: 124, note: 'Had the whole back nine to myself.' },
  },
  maximilian_fairbanks: {
    login: { displayName: 'Maximilian Alexander Fairbanks-Wolstenholme III' },
    season: { gender: 'men', roundCount: 10, initialIndex: 14, finalIndex: 14 },
    homeCourseIndex: 4,
    lastRound: {
      startedHoursAgo: 148,
      note: 'Fog on the first tee, sideways rain at the turn and sunshine coming home. Lost a hat, two balls and an argument with my caddie, who was right about every single putt. Already booked for next year.',
    },
  },
  noah: {
    login: { displayName: 'Noah Chen' },
    season: { gender: 'men', roundCount: 14, initialIndex: 7, finalIndex: 5 },
    homeCourseIndex: 5,
    lastRound: { startedHoursAgo: 172, note: 'Walked it. My legs want a word.' },
  },
  grace: {
    login: { displayName: 'Grace Whitfield' },
    season: { gender: 'women', roundCount: 2, initialIndex: 32, finalIndex: 30 },
    detailLevel: 'strokes',
    homeCourseIndex: 2,
    lastRound: { startedHoursAgo: 196, note: 'Second round ever. Hooked.' },
  },
} satisfies Record<string, GolferDefinition>;

export type DemoUsername = keyof typeof GOLFERS;
