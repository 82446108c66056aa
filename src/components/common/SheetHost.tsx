import { createContext, useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { useBottomInset } from '@/hooks/useBottomInset';
import { spacing } from '@/theme';

/** Counts a sheet as open until the returned function is called. */
export const SheetRegistryContext = createContext<(() => () => void) | null>(null);

/**
 * Draws the open sheets over `children`, and keeps both above the keyboard. It has the app's only
 * `KeyboardAvoidingView`, because one that mounts while the keyboard is open does not avoid it.
 */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const bottomInset = useBottomInset();
  const [sheetCount, setSheetCount] = useState(0);
  // A new function would register each sheet again, in an infinite loop.
  const registerSheet = useCallback(() => {
    setSheetCount((count) => count + 1);
    return () => setSheetCount((count) => count - 1);
  }, []);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home indicator, so it may also cover the padding for it.
      keyboardVerticalOffset={spacing.md - bottomInset}
      style={styles.fill}
    >
      {/* Portals are positioned absolutely, which ignores the padding of their parent. */}
      <View style={styles.fill}>
        <SheetRegistryContext value={registerSheet}>
          <Portal.Host>
            {/* A `View` ignores `aria-modal`, so the screen is hidden from screen readers here. */}
            <View
              collapsable={false}
              accessibilityElementsHidden={sheetCount > 0}
              importantForAccessibility={sheetCount > 0 ? 'no-hide-descendants' : 'auto'}
              style={styles.fill}
            >
              {children}
            </View>
          </Portal.Host>
        </SheetRegistryContext>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
