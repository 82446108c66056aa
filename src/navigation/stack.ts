import { createStackNavigator, type StackNavigationOptions } from '@react-navigation/stack';
import { Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { StackRoutes } from './routes';

/** The default of 50 would take drags from the maps, the charts and the first score key. */
const BACK_SWIPE_EDGE_WIDTH = 20;

export const Stack = createStackNavigator<StackRoutes>();

export function useStackOptions(): StackNavigationOptions {
  const isMotionReduced = useReducedMotion();
  return {
    headerShown: false,
    cardStyle: { flex: 1 },
    // By default the back swipe is disabled along with the animation.
    gestureEnabled: Platform.OS === 'ios',
    gestureResponseDistance: BACK_SWIPE_EDGE_WIDTH,
    ...(isMotionReduced && { animation: 'none' }),
  };
}
