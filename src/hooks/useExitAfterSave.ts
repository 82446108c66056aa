import { useEffect, useState } from 'react';

interface ExitAfterSave {
  /** Turn the screen's `DiscardGuard` off with this. */
  isSaved: boolean;
  /** Runs `onExit` once, after the render in which `isSaved` became true. */
  scheduleExit: (onExit: () => void) => void;
}

export function useExitAfterSave(): ExitAfterSave {
  const [exit, setExit] = useState<{ onExit: () => void } | null>(null);

  useEffect(() => {
    exit?.onExit();
  }, [exit]);

  return {
    isSaved: exit !== null,
    scheduleExit: (onExit) => setExit((current) => current ?? { onExit }),
  };
}
