import type { ReactElement } from 'react';

import { Button, EmptyState, PagedListLayout, Text } from '@/components/common';
import { GolferRow } from '@/components/social/GolferRow';
import { usePagedList } from '@/hooks/usePagedList';
import type { UserSummary } from '@/services/api/api';
import { describeError } from '@/services/api/apiError';
import { useAppDispatch } from '@/store/hooks';
import { showSnackbar } from '@/store/snackbarSlice';
import {
  useListBlockPagesInfiniteQuery,
  useUnblockUserMutation,
} from '@/store/social/blockQueries';

function BlockedGolferRow({ golfer }: { golfer: UserSummary }): ReactElement {
  const dispatch = useAppDispatch();
  const [unblockUser, { isLoading }] = useUnblockUserMutation();

  async function unblockGolfer(): Promise<void> {
    const { error } = await unblockUser({ id: golfer.id });
    dispatch(showSnackbar(error ? describeError(error) : `${golfer.displayName} is unblocked.`));
  }

  return (
    <GolferRow
      golfer={golfer}
      actions={
        <Button
          label="Unblock"
          spokenLabel={`Unblock ${golfer.displayName}`}
          variant="outlined"
          isCompact
          isLoading={isLoading}
          onPress={unblockGolfer}
        />
      }
    />
  );
}

export function BlockedGolfersScreen(): ReactElement {
  const list = usePagedList('blocks', useListBlockPagesInfiniteQuery());
  return (
    <PagedListLayout
      title="Blocked golfers"
      list={list}
      getKey={(golfer) => golfer.id}
      renderItem={(golfer) => <BlockedGolferRow golfer={golfer} />}
      emptyState={
        <EmptyState
          icon="account-check-outline"
          title="Nobody is blocked"
          message="You can block a golfer from the menu on their profile. You then won't see each other anywhere in Tap-In."
        />
      }
    >
      {Boolean(list.data?.length) && (
        <Text color="onSurfaceVariant">
          You and these golfers can&apos;t see each other. Unblocking doesn&apos;t restore follows.
        </Text>
      )}
    </PagedListLayout>
  );
}
