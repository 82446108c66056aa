import type { ReactElement } from 'react';

import {
  Button,
  IconTile,
  ListRow,
  QueryStatus,
  RowGroup,
  SectionHeader,
} from '@/components/common';
import { RoundRow } from '@/components/rounds/RoundRow';
import type { PagedList } from '@/hooks/usePagedList';
import { useOpenPost } from '@/hooks/usePost';
import type { Post } from '@/services/api/api';

export function PostedRounds({ posts }: { posts: PagedList<Post> }): ReactElement {
  const openPost = useOpenPost();
  const { data, requestedAt } = posts;
  if (!data) return <QueryStatus query={posts} />;

  return (
    <>
      <SectionHeader title="Posted rounds" />
      <RowGroup>
        {data.length === 0 && (
          <ListRow
            title="Nothing posted yet"
            subtitle="Rounds that are shared with you show up here"
            leading={<IconTile icon="golf" tone="neutral" />}
          />
        )}
        {data.map((post) => (
          <RoundRow
            key={post.id}
            summary={post.summary}
            onPress={() => openPost({ ...post, requestedAt })}
          />
        ))}
        {posts.hasMore && (
          <Button
            label="Show more rounds"
            variant="text"
            isLoading={posts.isLoadingMore}
            onPress={posts.loadMore}
          />
        )}
      </RowGroup>
    </>
  );
}
