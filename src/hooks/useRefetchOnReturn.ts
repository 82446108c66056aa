import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';

/** Calls `refetch` when the screen regains focus. A covered screen stays mounted, so no query does so itself. */
export function useRefetchOnReturn(refetch: () => unknown): void {
  const isFocused = useIsFocused();
  const hasBlurredRef = useRef(false);
  const handleReturn = useEffectEvent(refetch);

  useEffect(() => {
    if (!isFocused) hasBlurredRef.current = true;
    else if (hasBlurredRef.current) handleReturn();
  }, [isFocused]);
}
