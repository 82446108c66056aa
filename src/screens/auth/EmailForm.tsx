import { zodResolver } from '@hookform/resolvers/zod';
import { LIMITS } from '@tap-in/golf-rules';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button, FormTextField } from '@/components/common';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useRequestEmailCodeMutation } from '@/store/account/accountQueries';

import { describeEmailSignInError } from './signInErrors';

const emailFormSchema = z.object({
  email: z
    .string()
    .trim()
    .toLowerCase()
    .max(LIMITS.emailLength.max, { error: 'That email address is too long.', abort: true })
    .check(z.email('Enter an email address like you@example.com.')),
});

export function EmailForm({ initialEmail }: { initialEmail: string }): ReactElement {
  const navigation = useAppNavigation();
  const [requestEmailCode, { isLoading }] = useRequestEmailCodeMutation();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: initialEmail },
  });

  const submitForm = handleSubmit(async ({ email }) => {
    // A second request would invalidate the code that the first one sends.
    if (isLoading) return;
    const { error } = await requestEmailCode({ body: { email } });
    if (error) setError('email', { message: describeEmailSignInError(error) });
    else navigation.navigate('CodeEntry', { email });
  });

  return (
    <>
      <FormTextField
        control={control}
        name="email"
        label="Email address"
        isLabelInline
        icon="email-outline"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => submitForm()}
      />
      <Button label="Email me a code" isLoading={isLoading} onPress={submitForm} />
    </>
  );
}
