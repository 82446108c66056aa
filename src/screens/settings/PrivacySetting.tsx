import { useState, type ReactElement } from 'react';

import { PrivateAccountRow } from '@/components/account/PrivateAccountRow';
import { ConfirmSheet } from '@/components/common';
import { describeError } from '@/services/api/apiError';
import { useUpdateAccountMutation } from '@/store/account/accountQueries';
import { selectAccount } from '@/store/account/accountSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { showSnackbar } from '@/store/snackbarSlice';

/** Neither optimistic nor queued: the switch shows only what the server enforces. */
export function PrivacySetting(): ReactElement {
  const dispatch = useAppDispatch();
  const { isPrivate } = useAppSelector(selectAccount);
  const [updateAccount, { isLoading }] = useUpdateAccountMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  async function togglePrivacy(): Promise<void> {
    const { error } = await updateAccount({ body: { isPrivate: !isPrivate } });
    if (!error) return;
    const status = isPrivate ? 'private' : 'public';
    dispatch(showSnackbar(`Your account is still ${status}. ${describeError(error)}`));
  }

  return (
    <>
      <PrivateAccountRow
        isPrivate={isPrivate}
        isDisabled={isLoading}
        onChange={isPrivate ? () => setIsConfirming(true) : togglePrivacy}
      />
      {isConfirming && (
        <ConfirmSheet
          title="Make your account public?"
          message="Anyone will be able to follow you and see your profile and public rounds. Follow requests that are waiting will be approved."
          confirmLabel="Make public"
          onConfirm={togglePrivacy}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
