import { type ReactElement } from 'react';

import { ConfirmButton } from '@/components/common';
import { useSession } from '@/hooks/useSession';
import { useAppSelector } from '@/store/hooks';
import { selectPendingEntries, selectRejectedEntries } from '@/store/sync/syncSlice';
import { formatCount } from '@/utils/formatNumbers';

function describeSignOut(unsentCount: number): string {
  if (unsentCount === 0) return 'Everything is backed up, and will be here when you sign back in.';
  return `${formatCount(unsentCount, "change hasn't", "changes haven't")} synced yet. Unsent work waits on this phone until you sign back in here.`;
}

export function SignOutButton(): ReactElement {
  const { signOut } = useSession();
  const unsentCount = useAppSelector(
    (state) => selectPendingEntries(state).length + selectRejectedEntries(state).length,
  );

  return (
    <ConfirmButton
      label="Sign out"
      icon="logout"
      variant="outlined"
      confirmation={{
        title: 'Sign out?',
        message: describeSignOut(unsentCount),
        confirmLabel: unsentCount > 0 ? 'Sign out anyway' : 'Yes, sign out',
        cancelLabel: 'Stay signed in',
      }}
      onPress={signOut}
    />
  );
}
