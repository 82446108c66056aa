import type { ReactElement } from 'react';

import { Avatar, ListRow } from '@/components/common';
import { GolferMenuButton } from '@/components/social/GolferMenuButton';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import type { Post } from '@/services/api/api';
import { selectAccount } from '@/store/account/accountSlice';
import { useAppSelector } from '@/store/hooks';
import { formatTimeAgo } from '@/utils/formatDates';

interface PostAuthorRowProps {
  post: Post;
  /** Adds Unfollow to the menu. */
  isFollowing?: boolean;
}

export function PostAuthorRow({
  post: { author, postedAt },
  isFollowing,
}: PostAuthorRowProps): ReactElement {
  const navigation = useAppNavigation();
  const now = useCurrentTime();
  const isOwnPost = useAppSelector((state) => selectAccount(state).id === author.id);

  return (
    <ListRow
      title={author.displayName}
      subtitle={formatTimeAgo(postedAt, now)}
      leading={<Avatar name={author.displayName} />}
      trailing={null}
      actions={
        !isOwnPost && (
          // The key closes an open menu when the list recycles the card for another author.
          <GolferMenuButton
            key={author.id}
            golfer={{ ...author, followStatus: isFollowing ? 'accepted' : undefined }}
          />
        )
      }
      onPress={() => navigation.navigate('GolferProfile', { userId: author.id })}
    />
  );
}
