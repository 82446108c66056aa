import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Column, Row, Text, Touchable } from '@/components/common';
import { useOpenPost } from '@/hooks/usePost';
import type { Post } from '@/services/api/api';
import type { ResponseMeta } from '@/services/api/baseApi';
import { useAppSelector } from '@/store/hooks';
import { applyReactionsToPost } from '@/store/social/reactions';
import { selectReactions } from '@/store/social/reactionSelectors';
import { spacing } from '@/theme';
import { formatCount, formatInteger } from '@/utils/formatNumbers';

import { KudosButton } from './KudosButton';
import { PostAuthorRow } from './PostAuthorRow';
import { PostBanner } from './PostBanner';
import { describePost, describeStatistics } from './postText';
import { ReactionPill } from './ReactionPill';
import { ScoreStrip } from './ScoreStrip';

export function PostCard({ post, requestedAt }: { post: Post } & ResponseMeta): ReactElement {
  const openPost = useOpenPost();
  const snapshot = { ...post, requestedAt };
  const currentPost = applyReactionsToPost(snapshot, useAppSelector(selectReactions));
  const { commentCount } = currentPost;
  const statistics = describeStatistics(post.summary);

  return (
    <Card isFlush>
      <View style={styles.author}>
        <PostAuthorRow post={post} isFollowing />
      </View>
      <Touchable aria-label={describePost(post)} onPress={() => openPost(snapshot)}>
        <PostBanner summary={post.summary} />
        <Column gap="sm" style={styles.details}>
          <ScoreStrip round={post} />
          {statistics !== '' && (
            <Text variant="caption" color="onSurfaceVariant">
              {statistics}
            </Text>
          )}
          {post.note !== '' && <Text numberOfLines={3}>{post.note}</Text>}
        </Column>
      </Touchable>
      <Row gap="sm" isWrapping style={styles.reactions}>
        <KudosButton post={currentPost} />
        <ReactionPill
          icon="comment-outline"
          label={commentCount === 0 ? 'Comment' : formatInteger(commentCount)}
          spokenLabel={formatCount(commentCount, 'comment')}
          onPress={() => openPost(snapshot, 'comments')}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  author: { paddingLeft: spacing.lg, paddingRight: spacing.xs },
  details: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  reactions: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
