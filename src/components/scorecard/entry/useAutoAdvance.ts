import { useEffect, useEffectEvent, useState } from 'react';

/** How long the result of a complete hole stays on screen. */
export const ADVANCE_DELAY_MS = 1200;

interface AutoAdvanceOptions {
  holeNumber: number;
  isScored: boolean;
  /** The entry is complete, and there is a next hole. */
  canAdvance: boolean;
  /** Cancels the countdown, so that play never moves on while or after the golfer looks elsewhere. */
  isPaused: boolean;
  onAdvance: () => void;
}

export interface AutoAdvance {
  /** Changes whenever the delay restarts, and is `null` while no delay is running. */
  countdownId: number | null;
  /** Call after each entry. It restarts the delay, so a quick second tap corrects the same hole. */
  registerEntry: () => void;
  cancelCountdown: () => void;
}

/** Calls `onAdvance` shortly after an entry completes a hole, unless the golfer came back to correct it. */
export function useAutoAdvance({
  holeNumber,
  isScored,
  canAdvance,
  isPaused,
  onAdvance,
}: AutoAdvanceOptions): AutoAdvance {
  // A hole that is half entered on mount was interrupted, so completing it is no correction.
  const [visit, setVisit] = useState({ holeNumber, isCorrection: canAdvance, entryCount: 0 });
  if (visit.holeNumber !== holeNumber)
    setVisit({ holeNumber, isCorrection: isScored, entryCount: 0 });
  else if (isPaused && visit.entryCount > 0) setVisit({ ...visit, entryCount: 0 });

  const isCountingDown = visit.entryCount > 0 && !visit.isCorrection && canAdvance;
  const countdownId = isCountingDown ? visit.entryCount : null;

  function cancelCountdown(): void {
    setVisit((current) => ({ ...current, entryCount: 0 }));
  }

  function registerEntry(): void {
    setVisit((current) => ({ ...current, entryCount: current.entryCount + 1 }));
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
