import { faker } from '@faker-js/faker/locale/base';
import {
  calculateHandicapRecord,
  extractTeeSnapshot,
  getDefaultTee,
  summarizeRound,
  updateSetup,
  type Group,
  type Guest,
  type Round,
  type Timestamp,
} from '@tap-in/golf-rules';

import type { DemoContext, DemoGolfer } from './context';
import { groupCollection } from '../../src/modules/groups/collection';
import { inviteMember, joinGroup } from '../../src/modules/groups/memberQueries';
import { roundCollection } from '../../src/modules/rounds/collection';
import { putItem } from '../../src/modules/sync/queries';
import { MINUTE_MS } from '../../src/time';
import { generateRound, type MappedCourse } from '../generator';

const GUEST_HANDICAP = 20;

function generateGolferRound(
  { rounds }: DemoGolfer,
  course: MappedCourse,
  startedAt: Timestamp,
): Round {
  const { handicapIndex } = calculateHandicapRecord(rounds.map(summarizeRound));
  return generateRound({
    course,
    tee: getDefaultTee(course, rounds[0]?.setup.teeId),
    holesPlayed: '18',
    startedAt,
    handicapIndex,
    targetIndex: handicapIndex ?? GUEST_HANDICAP,
    detailLevel: 'putts',
  });
}

function buildGuest(slot: number, name: string, { setup, holes, startedAt }: Round): Guest {
  const details = { name, courseHandicap: GUEST_HANDICAP, tee: extractTeeSnapshot(setup) };
  return { slot, details: { ...details, isRemoved: false, updatedAt: startedAt }, holes };
}

async function saveGroupRound(
  { db, now }: DemoContext,
  golfer: DemoGolfer,
  round: Round,
  groupId: string,
): Promise<void> {
  await putItem(db, roundCollection, golfer.id, updateSetup(round, { groupId }, now), now);
}

async function createGroup(
  context: DemoContext,
  owner: DemoGolfer,
  round: Round,
  guests: Guest[],
): Promise<string> {
  const group: Group = { id: faker.string.uuid(), ownerRoundId: round.id, guests };
  await saveGroupRound(context, owner, round, group.id);
  await putItem(context.db, groupCollection, owner.id, group, context.now);
  return group.id;
}

interface NewMember {
  groupId: string;
  slot: number;
  golfer: DemoGolfer;
  round: Round;
}

async function addMember(
  context: DemoContext,
  owner: DemoGolfer,
  { groupId, slot, golfer, round }: NewMember,
): Promise<void> {
  const key = { groupId, userId: golfer.id };
  const tee = extractTeeSnapshot(round.setup);
  await inviteMember(context.db, owner.id, { ...key, slot, tee }, round.startedAt);
  await saveGroupRound(context, golfer, round, groupId);
  await joinGroup(context.db, key, round.id);
}

/** Makes alex's last 18-hole round a foursome with two friends and a guest. */
async function seedFinishedGroup(context: DemoContext): Promise<void> {
  const { alex, priya, tom, sam } = context.golfers;
  const ownerRound = alex.rounds.findLast(({ setup }) => setup.holesPlayed === '18');
  const course = context.courses.find(({ id }) => id === ownerRound?.setup.courseId);
  if (!ownerRound || !course) return;

  const { startedAt } = ownerRound;
  const guest = buildGuest(3, 'Dad', generateGolferRound(sam, course, startedAt));
  const groupId = await createGroup(context, alex, ownerRound, [guest]);
  for (const [index, golfer] of [priya, tom].entries()) {
    const round = generateGolferRound(golfer, course, startedAt);
    await addMember(context, alex, { groupId, slot: index + 1, golfer, round });
  }
}

/** `round` as it stood after its first hole. */
function truncateToFirstHole(round: Round): Round {
  const progress = {
    ...round.progress,
    status: 'active',
    currentHole: 2,
    finishedAt: null,
  } as const;
  return { ...round, progress, holes: round.holes.slice(0, 1) };
}

/** june and noah have played one hole, and alex is invited. */
async function seedOpenInvitation(context: DemoContext): Promise<void> {
  const { db, now, courses, golfers } = context;
  const { alex, june, noah } = golfers;
  const course = courses[1] ?? courses[0];
  if (!course) return;

  const startedAt = now - 20 * MINUTE_MS;
  const ownerRound = truncateToFirstHole(generateGolferRound(june, course, startedAt));
  const round = truncateToFirstHole(generateGolferRound(noah, course, startedAt));
  const groupId = await createGroup(context, june, ownerRound, []);
  await addMember(context, june, { groupId, slot: 1, golfer: noah, round });
  const tee = extractTeeSnapshot(round.setup);
  await inviteMember(db, june.id, { groupId, userId: alex.id, slot: 2, tee }, startedAt);
}

export async function seedGroups(context: DemoContext): Promise<void> {
  await seedFinishedGroup(context);
  await seedOpenInvitation(context);
}
