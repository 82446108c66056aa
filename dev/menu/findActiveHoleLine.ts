import { getCardHole, type GeoPoint } from '@tap-in/golf-rules';

import { createCatalog } from '@/services/catalog/createCatalog';
import { createOrm } from '@/services/storage/database';
import { listOpenRounds } from '@/services/storage/roundStorage';

import type { DevServices } from '../services/createDevServices';

export interface HoleLine {
  holeNumber: number;
  line: GeoPoint[];
}

/** The line of play of the active round's current hole, or `null` without a round on a mapped hole. */
export async function findActiveHoleLine({
  tokenStore,
  databaseService,
}: DevServices): Promise<HoleLine | null> {
  const connection = databaseService.getAccountConnection();
  if (!connection || !(await tokenStore.loadSession())) return null;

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
