import { type ReactElement } from 'react';

import { MenuButton } from '@/components/common';
import { RelationshipSheet } from '@/components/social/RelationshipSheet';
import { ReportSheet } from '@/components/social/ReportSheet';
import type { Post } from '@/services/api/api';
import { selectAccount } from '@/store/account/accountSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { addComment, deleteComment } from '@/store/social/reactionActions';
import type { ThreadComment } from '@/store/social/reactions';

export interface CommentProps {
  post: Post;
  comment: ThreadComment;
}

export function CommentMenuButton({ post, comment }: CommentProps): ReactElement {
  const dispatch = useAppDispatch();
  const accountId = useAppSelector((state) => selectAccount(state).id);
  const isOwnComment = comment.author.id === accountId;
  const title = isOwnComment ? 'Your comment' : `${comment.author.displayName}'s comment`;

  return (
    <MenuButton
      label={`${title}: options`}
      title={title}
      actions={[
        {
          label: 'Send again',
          icon: 'refresh',
          isHidden: !comment.rejection,
          onPress: () => dispatch(addComment(post, comment)),
        },
        {
          label: 'Report comment',
          icon: 'flag-outline',
          isHidden: isOwnComment,
          renderSheet: (onClose) => (
            <ReportSheet
              title="Report this comment"
              subject={{ subjectType: 'comment', subjectId: comment.id }}
              onClose={onClose}
            />
          ),
        },
        {
          label: `Block @${comment.author.username}`,
          icon: 'cancel',
          isHidden: isOwnComment,
          renderSheet: (onClose) => (
            <RelationshipSheet golfer={comment.author} operation="blockUser" onClose={onClose} />
          ),
        },
        {
          label: 'Delete comment',
          icon: 'trash-can-outline',
          isDestructive: true,
          isHidden: !isOwnComment && post.author.id !== accountId,
          confirmation: {
            title: 'Delete this comment?',
            message: `“${comment.text}”`,
            confirmLabel: 'Delete',
          },
          onPress: () => dispatch(deleteComment(post, comment.id)),
        },
      ]}
    />
  );
}
