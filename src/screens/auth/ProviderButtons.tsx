import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Column, Notice, Row, Text } from '@/components/common';
import { useAuthProviders } from '@/store/account/accountQueries';

import { describeProviderError } from './signInErrors';
import { useProviderSignIn, type SignInAttempt } from './useProviderSignIn';

const PROVIDER_NAMES = { apple: 'Apple', google: 'Google' };

function AttemptStatus({ attempt }: { attempt: SignInAttempt | null }): ReactElement {
  if (attempt?.status === 'failed') {
    const message = describeProviderError(attempt.error, PROVIDER_NAMES[attempt.providerId]);
    return <Notice icon="alert-circle-outline" tone="error" message={message} />;
  }
  return (
    <Text variant="caption" color="onSurfaceVariant" align="center" aria-live="polite">
      {attempt?.status === 'canceled'
        ? `${PROVIDER_NAMES[attempt.providerId]} sign-in was canceled.`
        : 'or continue with'}
    </Text>
  );
}

/** One button for each identity provider that the server has configured. */
export function ProviderButtons(): ReactElement | null {
  const providers = useAuthProviders();
  const { attempt, startSignIn } = useProviderSignIn();
  if (providers.length === 0) return null;

  return (
    <Column gap="sm">
      <AttemptStatus attempt={attempt} />
      <Row gap="md">
        {providers.map((provider) => (
          <Button
            key={provider.id}
            label={PROVIDER_NAMES[provider.id]}
            spokenLabel={`Continue with ${PROVIDER_NAMES[provider.id]}`}
            icon={provider.id}
            variant="neutral"
            isLoading={attempt?.status === 'pending' && attempt.providerId === provider.id}
            onPress={() => startSignIn(provider)}
            style={styles.button}
          />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
