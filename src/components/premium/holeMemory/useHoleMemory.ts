import { skipToken } from '@reduxjs/toolkit/query';
import { calculateHoleMemory, type HoleMemory, type PhysicalHole } from '@tap-in/golf-rules';

import { usePremium } from '@/hooks/usePremium';
import { useListFinishedRoundsQuery } from '@/store/rounds/roundQueries';

/** The golfer's finished rounds on a hole. `undefined` for a free golfer, and while they load. */
export function useHoleMemory({
  courseId,
  courseHoleNumber,
}: PhysicalHole): HoleMemory | undefined {
  const { isPremium } = usePremium();
  const rounds = useListFinishedRoundsQuery(isPremium ? { courseId } : skipToken).currentData;
  return rounds && calculateHoleMemory(rounds, { courseId, courseHoleNumber });
}
