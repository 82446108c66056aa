import { useWindowDimensions } from 'react-native';

const TALL_WINDOW_HEIGHT = 760;

/** In a shorter window, the screens of a round use their compact layout. */
export function useIsTallWindow(): boolean {
  return useWindowDimensions().height >= TALL_WINDOW_HEIGHT;
}
