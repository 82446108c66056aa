import { useState } from 'react';

/** State that returns to `null` whenever `holeKey` changes, without remounting the map. */
export function useHoleState<Value>(
  holeKey: string,
): [Value | null, (value: Value | null) => void] {
  const [state, setState] = useState<{ holeKey: string; value: Value | null }>({
    holeKey,
    value: null,
  });
  if (state.holeKey !== holeKey) setState({ holeKey, value: null });
  return [state.value, (value) => setState({ holeKey, value })];
}
