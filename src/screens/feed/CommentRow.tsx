import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Avatar, Column, Row, Text, Touchable } from '@/components/common';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useAppSelector } from '@/store/hooks';
import type { ThreadComment } from '@/store/social/reactions';
import { selectIsSyncFailing } from '@/store/sync/syncSlice';
import { sizes, spacing } from '@/theme';
import { formatTimeAgo } from '@/utils/formatDates';

import { CommentMenuButton, type CommentProps } from './CommentMenuButton';

function useStatusLabel({ createdAt, rejection }: ThreadComment): string {
  const now = useCurrentTime();
  const isSyncFailing = useAppSelector(selectIsSyncFailing);
  if (rejection) return 'Not sent';
  if (createdAt === null) return isSyncFailing ? 'Waiting to send' : 'Just now';
  return formatTimeAgo(createdAt, now);
}

export function CommentRow({ post, comment }: CommentProps): ReactElement {
  const navigation = useAppNavigation();
  const statusLabel = useStatusLabel(comment);
  const { author } = comment;

  return (
    <Row align="flex-start" style={styles.row}>
      <Touchable
        aria-label={`${author.displayName}'s profile`}
        onPress={() => navigation.navigate('GolferProfile', { userId: author.id })}
        style={styles.avatar}
      >
        <Avatar name={author.displayName} size={36} />
      </Touchable>
      <Column flex={1} gap="xxs" style={styles.content}>
        <Row gap="sm" align="baseline">
          <Text variant="label" numberOfLines={1} style={styles.name}>
            {author.displayName}
          </Text>
          <Text
            variant="caption"
            color={comment.rejection ? 'error' : 'onSurfaceVariant'}
            style={styles.status}
          >
            {statusLabel}
          </Text>
        </Row>
        <Text selectable>{comment.text}</Text>
      </Column>
      <CommentMenuButton post={post} comment={comment} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginRight: -spacing.md, paddingVertical: spacing.sm },
  avatar: { width: sizes.touchTarget, height: sizes.touchTarget, justifyContent: 'center' },
  content: { paddingVertical: spacing.xs },
  name: { flexShrink: 1 },
  status: { flexShrink: 0 },
});
