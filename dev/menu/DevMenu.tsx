import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Sheet, Touchable } from '@/components/common';
import type { Session } from '@/services/api/api';
import { ThemeProvider } from '@/shell/ThemeProvider';
import { lightTheme, radii } from '@/theme';

import { AccountSection } from './AccountSection';
import { BillingSection } from './BillingSection';
import { GolferSection } from './GolferSection';
import { IdentitySection } from './IdentitySection';
import { PushSection } from './PushSection';
import type { DevServices } from '../services/createDevServices';

interface DevMenuProps {
  services: DevServices;
  onSignIn: (session: Session) => void;
}

/** A handle on the right edge of the screen that opens the test logins and the stand-ins' controls. */
export function DevMenu({ services, onSignIn }: DevMenuProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const closeMenu = (): void => setIsOpen(false);

  if (!isOpen)
    return (
      <Touchable
        aria-label="Dev menu"
        hitSlop={8}
        onPress={() => setIsOpen(true)}
        style={styles.handle}
      />
    );
  return (
    <View style={StyleSheet.absoluteFill}>
      <ThemeProvider>
        <Sheet title="Dev menu" subtitle={services.apiUrl} onClose={closeMenu}>
          <AccountSection services={services} onSignIn={onSignIn} onExpired={closeMenu} />
          <GolferSection
            services={services}

            onClose={closeMenu}
          />
          <BillingSection billing={services.billingService} onChanged={closeMenu} />
          <IdentitySection provider={services.identityProvider} />
          <PushSection services={services} onEmitted={closeMenu} />
        </Sheet>
      </ThemeProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    top: '30%',
    right: 0,
    width: 12,
    height: 56,
    borderTopLeftRadius: radii.mark,
    borderBottomLeftRadius: radii.mark,
    backgroundColor: lightTheme.colors.gold,
    opacity: 0.7,
  },
});
