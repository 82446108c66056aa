import { EMAIL_CODE_LENGTH, EMAIL_CODE_LIFETIME_MINUTES } from '@tap-in/golf-rules';
import type { ReactElement } from 'react';

import { Button, Text } from '@/components/common';
import type { ScreenProps } from '@/navigation/routes';

import { AuthLayout } from './AuthLayout';
import { CodeField } from './CodeField';
import { describeEmailSignInError } from './signInErrors';
import { useCodeEntry } from './useCodeEntry';

export function CodeEntryScreen({ route }: ScreenProps<'CodeEntry'>): ReactElement {
  const { email } = route.params;
  const entry = useCodeEntry(email);
  const { code, error, resendDelaySeconds } = entry;

  return (
    <AuthLayout title="Check your email" subtitle="Your code is on its way.">
      <Text variant="bodyLarge" color="onSurfaceVariant" aria-live="polite">
        We sent a {entry.isResent ? 'new' : `${EMAIL_CODE_LENGTH}-digit`} code to{' '}
        <Text variant="bodyStrong">{email}</Text>
      </Text>
      <CodeField code={code} isInvalid={Boolean(error) && code === ''} onChange={entry.enterCode} />
      {error ? (
        <Text role="alert" variant="label" color="error">
          {describeEmailSignInError(error)}
        </Text>
      ) : (
        <Text variant="caption" color="onSurfaceVariant">
          It works for {EMAIL_CODE_LIFETIME_MINUTES} minutes. Not there? Check your spam.
        </Text>
      )}
      {code.length === EMAIL_CODE_LENGTH && (
        <Button
          label={error ? 'Try again' : 'Signing you in'}
          isLoading={!error}
          onPress={() => entry.enterCode(code)}
        />
      )}
      {resendDelaySeconds > 0 ? (
        <Text variant="caption" color="onSurfaceVariant">
          You can send a new code in {resendDelaySeconds} s.
        </Text>
      ) : (
        <Button
          label="Send a new code"
          icon="email-sync-outline"
          variant="tonal"
          isLoading={entry.isResending}
          onPress={entry.resendCode}
        />
      )}
    </AuthLayout>
  );
}
