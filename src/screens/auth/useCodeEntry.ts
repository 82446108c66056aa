import { EMAIL_CODE_LENGTH } from '@tap-in/golf-rules';
import { useEffect, useState } from 'react';

import { useSession } from '@/hooks/useSession';
import { hasErrorStatus, parseApiError } from '@/services/api/apiError';
import {
  useRequestEmailCodeMutation,
  useVerifyEmailCodeMutation,
} from '@/store/account/accountQueries';

/** A new code invalidates the previous one, so the previous email gets time to arrive. */
const RESEND_DELAY_SECONDS = 30;

interface CodeEntry {
  code: string;
  error: unknown;
  isResending: boolean;
  isResent: boolean;
  resendDelaySeconds: number;
  /** Submits `code` when it is complete. */
  enterCode(code: string): void;
  resendCode(): Promise<void>;
}

export function useCodeEntry(email: string): CodeEntry {
  const { signIn } = useSession();
  const [verifyEmailCode] = useVerifyEmailCodeMutation();
  const [requestEmailCode, resending] = useRequestEmailCodeMutation();
  const [code, setCode] = useState('');
  const [error, setError] = useState<unknown>();
  const [resendDelaySeconds, setResendDelaySeconds] = useState(RESEND_DELAY_SECONDS);

  useEffect(() => {
    if (resendDelaySeconds === 0) return;
    const timeout = setTimeout(() => setResendDelaySeconds(resendDelaySeconds - 1), 1000);
    return () => clearTimeout(timeout);
  }, [resendDelaySeconds]);

  function handleFailure(failure: unknown): void {
    setError(failure);
    // After any other failure the code may be right, so it stays for a retry.
    if (hasErrorStatus(failure, 400)) setCode('');
    if (parseApiError(failure)?.code === 'code_expired') setResendDelaySeconds(0);
  }

  function enterCode(newCode: string): void {
    const isSubmitting = code.length === EMAIL_CODE_LENGTH && !error;
    if (isSubmitting) return;
    setCode(newCode);
    setError(undefined);
    if (newCode.length < EMAIL_CODE_LENGTH) return;
    verifyEmailCode({ body: { email, code: newCode } })
      .unwrap()
      .then(signIn)
      .catch(handleFailure);
  }

  async function resendCode(): Promise<void> {
    const result = await requestEmailCode({ body: { email } });
    setError(result.error);
    if (result.error) return;
    setCode('');
    setResendDelaySeconds(RESEND_DELAY_SECONDS);
  }

  return {
    code,
    error,
    isResending: resending.isLoading,
    isResent: resending.isSuccess,
    resendDelaySeconds,
    enterCode,
    resendCode,
  };
}
