import type { Round } from '@tap-in/golf-rules';

import type { AccountExport } from '../api/api';
import { listCourseEdits } from '../storage/courseEditStorage';
import type { Orm } from '../storage/database';
import { listGroups } from '../storage/groupStorage';
import { listOutboxEntries } from '../storage/outboxStorage';
import { listPracticeSessions } from '../storage/practiceStorage';
import { listFinishedRounds, listOpenRounds } from '../storage/roundStorage';
import {
  courseEditCollection,
  groupCollection,
  practiceCollection,
  roundCollection,
  type SyncedCollection,
  type SyncedItem,
} from '../sync/collections';
import type { Mutation } from '../sync/mutation';

type SyncedData = Pick<AccountExport, 'rounds' | 'groups' | 'practiceSessions' | 'courseEdits'>;

interface AccountData extends SyncedData {
  unsentChanges: Mutation[];
}

/** Unfinished rounds, then finished ones, each newest first. */
export async function listAllRounds(orm: Orm): Promise<Round[]> {
  return [...(await listOpenRounds(orm)), ...(await listFinishedRounds(orm, {}))];
}

async function mergeCollection<Item extends SyncedItem>(
  orm: Orm,
  collection: SyncedCollection<Item>,
  listLocalItems: (orm: Orm) => Promise<Item[]>,
  remoteItems: Item[] = [],
): Promise<Item[]> {
  // Reading by id also finds the local deletions, which `listLocalItems` omits.
  const localVersions = await collection.readItems(
    orm,
    remoteItems.map(({ id }) => id),
  );
  const localItems = [...(await listLocalItems(orm)), ...localVersions];
  const itemsById = new Map(localItems.map((item) => [item.id, item]));
  for (const remote of remoteItems) {
    const local = itemsById.get(remote.id);
    itemsById.set(remote.id, local ? collection.mergeItems(local, remote) : remote);
  }
  return [...itemsById.values()];
}

/** This phone's data merged with `remoteData`, as a completed sync would leave it. */
export async function readAccountData(
  orm: Orm,
  remoteData: Partial<SyncedData>,
): Promise<AccountData> {
  const { rounds, groups, practiceSessions, courseEdits } = remoteData;
  return {
    rounds: await mergeCollection(orm, roundCollection, listAllRounds, rounds),
    groups: await mergeCollection(orm, groupCollection, listGroups, groups),
    practiceSessions: await mergeCollection(
      orm,
      practiceCollection,
      listPracticeSessions,
      practiceSessions,
    ),
    courseEdits: await mergeCollection(orm, courseEditCollection, listCourseEdits, courseEdits),
    unsentChanges: (await listOutboxEntries(orm)).map(({ mutation }) => mutation),
  };
}
