import { render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';

import { NavigationRoot } from '@/navigation/NavigationRoot';
import { ThemeProvider } from '@/shell/ThemeProvider';

function Providers({ children }: { children: ReactNode }) {
  return (
    <ThemeProvider>
      <NavigationRoot>{children}</NavigationRoot>
    </ThemeProvider>
  );
}

/** For a component that needs no store. A screen is rendered with `renderApp`. */
export function renderWithProviders(element: ReactElement) {
  return render(element, { wrapper: Providers });
}
