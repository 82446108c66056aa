import { skipToken } from '@reduxjs/toolkit/query';
import { LIMITS, normalizeUsername } from '@tap-in/golf-rules';
import { useDebounce } from 'use-debounce';

import { useCheckUsernameQuery } from '@/store/account/accountQueries';
import { selectAccount } from '@/store/account/accountSlice';
import { useAppSelector } from '@/store/hooks';

import { USERNAME_TAKEN_MESSAGE, usernameSchema } from './useProfileForm';

const CHECK_DELAY_MS = 300;

interface UsernameFeedback {
  hint?: string;
  error?: string;
  isAvailable?: boolean;
}

/** Validates `input` as it is typed, and asks the server whether it is available. */
export function useUsernameFeedback(input: string): UsernameFeedback {
  const currentUsername = useAppSelector((state) => selectAccount(state).username);
  const username = normalizeUsername(input);
  const [debouncedUsername] = useDebounce(username, CHECK_DELAY_MS);
  const formatError = usernameSchema.safeParse(input).error?.issues[0]?.message;
  const isCandidate = username !== currentUsername && username.length >= LIMITS.usernameLength.min;
  const { currentData, isError } = useCheckUsernameQuery(
    isCandidate && !formatError && username === debouncedUsername ? { username } : skipToken,
  );

  if (!isCandidate) return { hint: 'Friends find and follow you by this.' };
  if (formatError) return { error: formatError };
  if (isError) return { hint: "Can't check that right now. We'll check when you save." };
  if (!currentData) return { hint: 'Checking…' };
  return currentData.isAvailable
    ? { hint: `@${username} is available.`, isAvailable: true }
    : { error: USERNAME_TAKEN_MESSAGE };
}
