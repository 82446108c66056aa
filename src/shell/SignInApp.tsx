import { useEffect, useState, type ReactElement } from 'react';
import { Provider } from 'react-redux';

import { useServices } from '@/hooks/useServices';
import { NavigationRoot } from '@/navigation/NavigationRoot';
import { SignInNavigator } from '@/navigation/SignInNavigator';
import { api } from '@/services/api/api';
import { createSignInStore } from '@/store/createStore';

import { ThemeProvider } from './ThemeProvider';

export function SignInApp(): ReactElement {
  const { apiUrl } = useServices();
  const [store] = useState(() => createSignInStore(apiUrl));

  useEffect(() => () => void store.dispatch(api.util.resetApiState()), [store]);

  return (
    <Provider store={store}>
      <ThemeProvider>
        <NavigationRoot>
          <SignInNavigator />
        </NavigationRoot>
      </ThemeProvider>
    </Provider>
  );
}
