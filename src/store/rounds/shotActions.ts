import { removeShot, saveShot, type Shot } from '@tap-in/golf-rules';

import type { AppThunk } from '../createStore';
import { editRound } from './roundThunks';

type ShotAction = AppThunk<Promise<boolean>>;

export function saveHoleShot(roundId: string, holeNumber: number, shot: Shot): ShotAction {
  return editRound(roundId, (round, now) => saveShot(round, holeNumber, shot, now));
}

export function removeHoleShot(roundId: string, holeNumber: number, shotId: string): ShotAction {
  return editRound(roundId, (round, now) => removeShot(round, holeNumber, shotId, now));
}
