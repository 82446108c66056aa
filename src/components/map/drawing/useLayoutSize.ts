import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Size } from './camera';

/** The size of the view that gets the returned `onLayout` handler, or `null` before its first layout. */
export function useLayoutSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    // A screen that is covered by another one can report an empty layout.
    if (width > 0 && height > 0) setSize({ width, height });
  }

  return [size, handleLayout];
}
