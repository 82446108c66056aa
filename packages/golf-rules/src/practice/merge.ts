import type { PracticeSession } from './types';
import { selectNewer } from '../round/versioning';

/** The newer version wins, except that deletion is final. */
export function mergePracticeSessions(
  first: PracticeSession,
  second: PracticeSession,
): PracticeSession {
  if (first.isDeleted === second.isDeleted) return selectNewer(first, second);
  return first.isDeleted ? first : second;
}
