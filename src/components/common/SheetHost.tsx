import { createContext, useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View, type ViewProps } from 'react-native';
import { Portal } from 'react-native-paper';

import { useBottomInset } from '@/hooks/useBottomInset';
import { spacing } from '@/theme';

interface SheetRegistry {
  topSheetId?: string;
  /** Lists a sheet as open until the returned function is called. */
  registerSheet?: (sheetId: string) => () => void;
}

export const SheetRegistryContext = createContext<SheetRegistry>({});

/** A `View` ignores `aria-modal`, so what a sheet covers has to hide itself from screen readers. */
export function getCoveredViewProps(isCovered: boolean): ViewProps {
  return {
    collapsable: false,
    accessibilityElementsHidden: isCovered,
    importantForAccessibility: isCovered ? 'no-hide-descendants' : 'auto',
  };
}

/**
 * Draws the open sheets over `children`, and keeps both above the keyboard. It has the app's only
 * `KeyboardAvoidingView`, because one that mounts while the keyboard is open does not avoid it.
 */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const bottomInset = useBottomInset();
  const [sheetIds, setSheetIds] = useState<string[]>([]);
  // A new function would register each sheet again, in an infinite loop.
  const registerSheet = useCallback((sheetId: string) => {
    setSheetIds((ids) => [...ids, sheetId]);
    return () => setSheetIds((ids) => ids.filter((id) => id !== sheetId));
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
        <SheetRegistryContext value={{ topSheetId: sheetIds.at(-1), registerSheet }}>
          <Portal.Host>
            <View {...getCoveredViewProps(sheetIds.length > 0)} style={styles.fill}>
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
