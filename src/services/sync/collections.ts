import {
  mergeGroups,
  mergePracticeSessions,
  mergeRounds,
  selectNewer,
  type CourseEdit,
  type Group,
  type PracticeSession,
  type Round,
} from '@tap-in/golf-rules';

import type { Mutation } from './mutation';
import { readCourseEdits, writeCourseEdits } from '../storage/courseEditStorage';
import type { Orm } from '../storage/database';
import { readGroups, writeGroups } from '../storage/groupStorage';
import { readPracticeSessions, writePracticeSessions } from '../storage/practiceStorage';
import { readRounds, writeRounds } from '../storage/roundStorage';

export interface SyncedItem {
  id: string;
}

/** A kind of the golfer's own data that lives in SQLite and is mirrored on the server. */
export interface SyncedCollection<Item extends SyncedItem> {
  name: string;
  readItems(orm: Orm, ids: string[]): Promise<Item[]>;
  writeItems(orm: Orm, items: Item[]): Promise<void>;
  mergeItems(local: Item, remote: Item): Item;
  createMutation(item: Item): Mutation;
  describeItem(item: Item): string;
}

export const roundCollection: SyncedCollection<Round> = {
  name: 'rounds',
  readItems: readRounds,
  writeItems: writeRounds,
  mergeItems: mergeRounds,
  createMutation: (round) => ({ operation: 'putRound', args: { id: round.id, roundInput: round } }),
  describeItem: (round) => `Your round at ${round.setup.courseName}`,
};

export const practiceCollection: SyncedCollection<PracticeSession> = {
  name: 'practice',
  readItems: readPracticeSessions,
  writeItems: writePracticeSessions,
  mergeItems: mergePracticeSessions,
  createMutation: (session) => ({
    operation: 'putPracticeSession',
    args: { id: session.id, practiceSessionInput: session },
  }),
  describeItem: (session) => `Your practice session "${session.drill}"`,
};

export const courseEditCollection: SyncedCollection<CourseEdit> = {
  name: 'courseEdits',
  readItems: readCourseEdits,
  writeItems: writeCourseEdits,
  mergeItems: selectNewer,
  createMutation: (edit) => ({ operation: 'putCourseEdit', args: { courseEditInput: edit } }),
  describeItem: () => 'Your course correction',
};

export const groupCollection: SyncedCollection<Group> = {
  name: 'groups',
  readItems: readGroups,
  writeItems: writeGroups,
  mergeItems: mergeGroups,
  createMutation: (group) => ({
    operation: 'putGroupScores',
    args: { id: group.id, groupInput: group },
  }),
  describeItem: () => 'Your group card',
};
