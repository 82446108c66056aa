import type { ReactElement } from 'react';

import { Button, EmptyState, IconButton, PagedListLayout } from '@/components/common';
import { InboxButton } from '@/components/social/InboxButton';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePagedList } from '@/hooks/usePagedList';
import { useRefetchOnReturn } from '@/hooks/useRefetchOnReturn';
import { FEED_COPY_KEY } from '@/store/social/copyKeys';
import { useListFeedPagesInfiniteQuery } from '@/store/social/postQueries';

import { PostCard } from './PostCard';

export function FeedScreen(): ReactElement {
  const navigation = useAppNavigation();
  const feed = usePagedList(FEED_COPY_KEY, useListFeedPagesInfiniteQuery());
  useRefetchOnReturn(feed.refetch);

  function openSearch(): void {
    navigation.navigate('GolferSearch');
  }

  return (
    <PagedListLayout
      title="Feed"
      variant="tab"
      actions={
        <>
          <IconButton icon="account-search-outline" label="Find golfers" onPress={openSearch} />
          <InboxButton />
        </>
      }
      list={feed}
      shape="cards"
      getKey={(post) => post.id}
      renderItem={(post) => <PostCard post={post} requestedAt={feed.requestedAt} />}
      emptyState={
        <EmptyState
          title="Golf is better with friends"
          message="Search for their usernames, and the rounds they post show up here."
        >
          <Button label="Search usernames" icon="magnify" onPress={openSearch} />
        </EmptyState>
      }
    />
  );
}
