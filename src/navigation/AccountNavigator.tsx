import type { ReactElement } from 'react';

import { Stack, useStackOptions } from './stack';
import { TabNavigator } from './TabNavigator';

export function AccountNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
    </Stack.Navigator>
  );
}
