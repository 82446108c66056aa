import type { ReactElement } from 'react';

import { IconTile, ListRow, RowGroup } from '@/components/common';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePost } from '@/hooks/usePost';
import type { Post } from '@/services/api/api';
import { useAppSelector } from '@/store/hooks';
import { selectRoundSummary } from '@/store/rounds/roundSelectors';
import { selectPendingEntries } from '@/store/sync/syncSlice';
import { formatCount } from '@/utils/formatNumbers';
import { joinDetails } from '@/utils/formatText';

interface PostReactionsRowProps {
  roundId: string;
}

function describeReactions({ kudosCount, commentCount }: Post): string {
  if (kudosCount + commentCount === 0) return 'None yet';
  return joinDetails(
    formatCount(kudosCount, 'kudos', 'kudos'),
    formatCount(commentCount, 'comment'),
  );
}

function PostLink({
  roundId,
  isUploading,
}: PostReactionsRowProps & { isUploading: boolean }): ReactElement {
  const navigation = useAppNavigation();
  const { data: post } = usePost(roundId);
  const isUnsent = isUploading && !post;

  return (
    <RowGroup>
      <ListRow
        title="Kudos and comments"
        subtitle={isUnsent ? 'Open once your round has been sent' : post && describeReactions(post)}
        leading={<IconTile icon="hand-clap" />}
        onPress={
          isUnsent ? undefined : () => navigation.navigate('Post', { roundId, section: 'comments' })
        }
      />
    </RowGroup>
  );
}

/** The way from one of the golfer's own rounds to its post. Absent until the round is posted. */
export function PostReactionsRow({ roundId }: PostReactionsRowProps): ReactElement | null {
  const isPosted = useAppSelector((state) => selectRoundSummary(state, roundId)?.isPosted);
  const isUploading = useAppSelector((state) =>
    selectPendingEntries(state).some(
      ({ mutation }) => mutation.operation === 'putRound' && mutation.args.id === roundId,
    ),
  );
  if (!isPosted) return null;

  // The key requests the post again when the upload has ended.
  return <PostLink key={String(isUploading)} roundId={roundId} isUploading={isUploading} />;
}
