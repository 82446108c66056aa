import { zodResolver } from '@hookform/resolvers/zod';
import { LIMITS, normalizeUsername, USERNAME_PATTERN } from '@tap-in/golf-rules';
import { useForm, type Control } from 'react-hook-form';
import { z } from 'zod';

import type { UpdateAccountApiArg } from '@/services/api/api';
import { parseApiError } from '@/services/api/apiError';
import { useUpdateAccountMutation } from '@/store/account/accountQueries';
import { selectAccount } from '@/store/account/accountSlice';
import { useAppSelector } from '@/store/hooks';

const { usernameLength, nameLength } = LIMITS;

export const USERNAME_TAKEN_MESSAGE = 'That username is taken. Try another.';

export const usernameSchema = z
  .string()
  .overwrite(normalizeUsername)
  .min(usernameLength.min, `Use at least ${usernameLength.min} characters.`)
  .max(usernameLength.max, `Use at most ${usernameLength.max} characters.`)
  .regex(USERNAME_PATTERN, 'Use only letters a–z, numbers and underscores.');

const profileSchema = z.object({
  username: usernameSchema,
  displayName: z.string().trim().max(nameLength.max, `Use at most ${nameLength.max} characters.`),
});

export type ProfileControl = Control<z.infer<typeof profileSchema>>;

interface ProfileForm {
  control: ProfileControl;
  isSaving: boolean;
  isSaved: boolean;
  /** The error of a failed save that no field is the cause of. */
  error: unknown;
  saveProfile(): Promise<void>;
}

function isUsernameTakenError(error: unknown): boolean {
  return parseApiError(error)?.code === 'username_taken';
}

/** The username and display name. `additionalChanges` are saved in the same request. */
export function useProfileForm(additionalChanges?: UpdateAccountApiArg['body']): ProfileForm {
  const { username, displayName } = useAppSelector(selectAccount);
  const [updateAccount, { error, isLoading, isSuccess }] = useUpdateAccountMutation();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: { username: username ?? '', displayName },
  });

  const saveProfile = handleSubmit(async (profile) => {
    const result = await updateAccount({ body: { ...profile, ...additionalChanges } });
    if (isUsernameTakenError(result.error)) {
      setError('username', { message: USERNAME_TAKEN_MESSAGE }, { shouldFocus: true });
    }
  });

  return {
    control,
    isSaving: isLoading,
    isSaved: isSuccess,
    error: isUsernameTakenError(error) ? undefined : error,
    saveProfile,
  };
}
