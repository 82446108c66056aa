import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';

import type { StackRoutes } from '@/navigation/routes';

/** The typed navigation of the root stack, which a tab's screen also reaches. */
export function useAppNavigation(): StackNavigationProp<StackRoutes> {
  return useNavigation();
}
