import { useRef } from 'react';

import { DOUBLE_TAP_INTERVAL_MS } from '@/components/common';

interface DoubleTap {
  registerTap: () => void;
  /** Whether a tap now would complete a double tap with the registered one. */
  isSecondTap: () => boolean;
}

export function useDoubleTap(): DoubleTap {
  const tappedAt = useRef(0);

  return {
    registerTap() {
      tappedAt.current = Date.now();
    },
    isSecondTap: () => Date.now() - tappedAt.current < DOUBLE_TAP_INTERVAL_MS,
  };
}
