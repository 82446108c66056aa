import { screen, waitFor } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

/** Finds a button inside a `TapGuard`, once the guard accepts touches. */
export function findGuardedButton(name: string) {
  return waitFor(() => {
    const button = screen.getByRole('button', { name });
    for (let ancestor = button.parent; ancestor; ancestor = ancestor.parent) {
      expect(StyleSheet.flatten(ancestor.props.style)?.pointerEvents).not.toBe('box-only');
    }
    return button;
  });
}
