import type { ReactElement } from 'react';

import { Button } from '@/components/common';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export function PlayRoundButton(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Button label="Play a round" onPress={() => navigation.popTo('Tabs', { screen: 'Play' })} />
  );
}
