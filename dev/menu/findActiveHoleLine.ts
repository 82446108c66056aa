import { getCardHole, type GeoPoint } from '@tap-in/golf-rules';

import { createCatalog } from '@/services/catalog/createCatalog';
import type { Services } from '@/services/services';
import { createOrm } from '@/services/storage/database';
import { listOpenRounds } from '@/services/storage/roundStorage';

export interface HoleLine {
  holeNumber: number;
  line: GeoPoint[];
}

/** The line of play of the active round's current hole, or `null` without a round on a mapped hole. */
export async function findActiveHoleLine({
  tokenStore,
  databaseService,
}: Services): Promise<HoleLine | null> {
  const session = await tokenStore.loadSession();
  if (!session) return null;

  // The connection is shared with the running app, so it must stay open.
  const connection = await databaseService.openAccountDatabase(session.account.id);
  const rounds = await listOpenRounds(createOrm(connection.execute));
  const round = rounds.find(({ progress }) => progress.status === 'active');
  if (!round) return null;

  const { number, courseId, courseHoleNumber } = getCardHole(
    round.setup.card,
    round.progress.currentHole,
  );
  const geometry = await createCatalog(databaseService).getCourseGeometry(courseId);
  const hole = geometry?.holes.find((mappedHole) => mappedHole.number === courseHoleNumber);
  return hole ? { holeNumber: number, line: hole.line } : null;
}
