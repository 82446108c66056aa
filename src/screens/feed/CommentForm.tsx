import { zodResolver } from '@hookform/resolvers/zod';
import { LIMITS } from '@tap-in/golf-rules';
import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { DiscardGuard, FormTextField, IconButton } from '@/components/common';
import type { Post } from '@/services/api/api';
import { useAppDispatch } from '@/store/hooks';
import { addComment } from '@/store/social/reactionActions';
import { formatCount } from '@/utils/formatNumbers';

const MAX_LENGTH = LIMITS.commentLength.max;
const MAX_LINE_COUNT = 3;
const COUNTER_THRESHOLD = MAX_LENGTH - 100;

const draftSchema = z.object({
  /** Belongs to the draft, so that a double tap on Send adds one comment. */
  id: z.string(),
  text: z
    .string()
    .trim()
    .max(MAX_LENGTH, {
      error: ({ input }) =>
        `That's ${formatCount(String(input).length - MAX_LENGTH, 'character')} over the limit of ${MAX_LENGTH}.`,
    }),
});

type Draft = z.infer<typeof draftSchema>;

function createDraft(): Draft {
  return { id: randomUUID(), text: '' };
}

interface CommentFormProps {
  post: Post;
  /** Called before the comment is added. */
  onSubmit: () => void;
}

export function CommentForm({ post, onSubmit }: CommentFormProps): ReactElement {
  const dispatch = useAppDispatch();
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(draftSchema),
    defaultValues: createDraft(),
    mode: 'onChange',
  });
  const textLength = useWatch({ control, name: 'text' }).trim().length;

  async function sendComment(draft: Draft): Promise<void> {
    onSubmit();
    if (await dispatch(addComment(post, draft))) reset(createDraft());
  }

  return (
    <>
      <FormTextField
        control={control}
        name="text"
        label="Add a comment"
        isLabelInline
        isPill
        multiline
        numberOfLines={textLength === 0 ? 1 : MAX_LINE_COUNT}
        hint={
          textLength >= COUNTER_THRESHOLD ? `${textLength} of ${MAX_LENGTH} characters` : undefined
        }
        trailing={
          <IconButton
            icon="send"
            label="Send comment"
            color="primary"
            isDisabled={textLength === 0}
            onPress={handleSubmit(sendComment)}
          />
        }
      />
      <DiscardGuard hasUnsavedInput={textLength > 0} />
    </>
  );
}
