import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Column, RowGroup, SectionHeader, Text } from '@/components/common';
import type { Post } from '@/services/api/api';
import { spacing } from '@/theme';

import { CommentRow } from './CommentRow';
import { KudosRow } from './KudosRow';
import type { CommentThread } from './useCommentThread';

interface ReactionsCardProps {
  post: Post;
  thread: CommentThread;
}

function getThreadStatus({ isLoaded, error, comments }: CommentThread): string | null {
  if (isLoaded) return comments.length === 0 ? 'No comments yet. Be the first.' : null;
  return error ? "Comments didn't load. Pull down to try again." : 'Loading comments…';
}

export function ReactionsCard({ post, thread }: ReactionsCardProps): ReactElement {
  const status = getThreadStatus(thread);

  return (
    <Column gap="md">
      <SectionHeader title="Kudos and comments" />
      <RowGroup>
        <View style={styles.kudos}>
          <KudosRow post={post} />
        </View>
        {status !== null && (
          <Text color="onSurfaceVariant" style={styles.status}>
            {status}
          </Text>
        )}
        {thread.hasMore && (
          <Button
            label="Show earlier comments"
            variant="text"
            isLoading={thread.isLoadingMore}
            onPress={thread.loadMore}
          />
        )}
        {thread.comments.map((comment) => (
          <CommentRow key={comment.id} post={post} comment={comment} />
        ))}
      </RowGroup>
    </Column>
  );
}

const styles = StyleSheet.create({
  kudos: { paddingVertical: spacing.sm },
  status: { paddingVertical: spacing.lg },
});
