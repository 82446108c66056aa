import { useEffect, useEffectEvent, useState } from 'react';

/** How long the result of a complete hole stays on screen. */
export const ADVANCE_DELAY_MS = 1200;

interface AutoAdvanceOptions {
  /** Identifies what is being scored: a hole, or one player's turn on a hole. */
  turnKey: string | number;
  isScored: boolean;
  /** The entry is complete, and there is a next turn. */
  canAdvance: boolean;
  /** Cancels the countdown, so that play never moves on while or after the golfer looks elsewhere. */
  isPaused: boolean;
  onAdvance: () => void;
}

export interface AutoAdvance {
  /** Changes whenever the delay restarts, and is `null` while no delay is running. */
  countdownId: number | null;
  /** Call after each entry. It restarts the delay, so a quick second tap corrects the same turn. */
  registerEntry: () => void;
  cancelCountdown: () => void;
}

/** Calls `onAdvance` shortly after an entry completes a turn, unless the golfer came back to correct it. */
export function useAutoAdvance({
  turnKey,
  isScored,
  canAdvance,
  isPaused,
  onAdvance,
}: AutoAdvanceOptions): AutoAdvance {
  // A turn that is half entered on mount was interrupted, so completing it is no correction.
  const [turn, setTurn] = useState({ key: turnKey, isCorrection: canAdvance, entryCount: 0 });
  if (turn.key !== turnKey) setTurn({ key: turnKey, isCorrection: isScored, entryCount: 0 });
  else if (isPaused && turn.entryCount > 0) setTurn({ ...turn, entryCount: 0 });

  const isCountingDown = turn.entryCount > 0 && !turn.isCorrection && canAdvance;
  const countdownId = isCountingDown ? turn.entryCount : null;

  function cancelCountdown(): void {
    setTurn((current) => ({ ...current, entryCount: 0 }));
  }

  function registerEntry(): void {
    setTurn((current) => ({ ...current, entryCount: current.entryCount + 1 }));
  }

  const handleTimeout = useEffectEvent(() => {
    cancelCountdown();
    onAdvance();
  });

  useEffect(() => {
    if (countdownId === null) return;
    const timer = setTimeout(() => handleTimeout(), ADVANCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [countdownId]);

  return { countdownId, registerEntry, cancelCountdown };
}
