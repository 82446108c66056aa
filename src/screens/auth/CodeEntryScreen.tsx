import { EMAIL_CODE_LENGTH, EMAIL_CODE_LIFETIME_MINUTES } from '@tap-in/golf-rules';
import type { ReactElement } from 'react';

import { Button, CodeField, Text } from '@/components/common';
import { HeadlineLayout } from '@/components/social/HeadlineLayout';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { ScreenProps } from '@/navigation/routes';

import { describeEmailSignInError } from './signInErrors';
import { useCodeEntry } from './useCodeEntry';

export function CodeEntryScreen({ route }: ScreenProps<'CodeEntry'>): ReactElement {
  const { email } = route.params;
  const entry = useCodeEntry(email);
  const { code, error, resendDelaySeconds } = entry;
  const errorMessage = error ? describeEmailSignInError(error) : undefined;
  useAnnouncement(errorMessage);

  return (
    <HeadlineLayout title="Check your email" subtitle="Your code is on its way.">
      <Text variant="bodyLarge" color="onSurfaceVariant" aria-live="polite">
        We sent a {entry.isResent ? 'new' : `${EMAIL_CODE_LENGTH}-digit`} code to{' '}
        <Text variant="bodyStrong">{email}</Text>
      </Text>
      <CodeField
        label={`${EMAIL_CODE_LENGTH}-digit code`}
        length={EMAIL_CODE_LENGTH}
        value={code}
        isInvalid={Boolean(error) && code === ''}
        onChangeText={(text) =>
          entry.enterCode(text.replace(/\D/g, '').slice(0, EMAIL_CODE_LENGTH))
        }
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
      />
      {error ? (
        <Text role="alert" variant="label" color="error">
          {errorMessage}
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
    </HeadlineLayout>
  );
}
