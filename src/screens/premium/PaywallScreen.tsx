import type { ReactElement } from 'react';

import { Paywall } from '@/components/premium/paywall/Paywall';
import type { ScreenProps } from '@/navigation/routes';

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>): ReactElement {
  function returnToFeature(): void {
    // The golfer can close the paywall while a billing call is pending.
    if (navigation.isFocused()) navigation.goBack();
  }

  return <Paywall feature={route.params?.feature} onContinue={returnToFeature} />;
}
