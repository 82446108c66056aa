import { useState, type ReactElement } from 'react';

import { ActionSheet, ConfirmSheet, IconButton, type SheetAction } from '@/components/common';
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
  const [openSheet, setOpenSheet] = useState<'menu' | 'delete' | 'report' | 'block' | null>(null);
  const isOwnComment = comment.author.id === accountId;
  const title = isOwnComment ? 'Your comment' : `${comment.author.displayName}'s comment`;

  function closeSheet(): void {
    setOpenSheet(null);
  }

  const actions: SheetAction[] = [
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
      onPress: () => setOpenSheet('report'),
    },
    {
      label: `Block @${comment.author.username}`,
      icon: 'cancel',
      isHidden: isOwnComment,
      onPress: () => setOpenSheet('block'),
    },
    {
      label: 'Delete comment',
      icon: 'trash-can-outline',
      isDestructive: true,
      isHidden: !isOwnComment && post.author.id !== accountId,
      onPress: () => setOpenSheet('delete'),
    },
  ];

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label={`${title}: options`}
        color="onSurfaceVariant"
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && <ActionSheet title={title} actions={actions} onClose={closeSheet} />}
      {openSheet === 'delete' && (
        <ConfirmSheet
          title="Delete this comment?"
          message={`“${comment.text}”`}
          confirmLabel="Delete"
          isDestructive
          onConfirm={() => dispatch(deleteComment(post, comment.id))}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'report' && (
        <ReportSheet
          title="Report this comment"
          subject={{ subjectType: 'comment', subjectId: comment.id }}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'block' && (
        <RelationshipSheet golfer={comment.author} operation="blockUser" onClose={closeSheet} />
      )}
    </>
  );
}
