import type { ReactElement } from 'react';

import type { Post } from '@/services/api/api';
import { useAppDispatch } from '@/store/hooks';
import { setKudos } from '@/store/social/reactionActions';
import { formatCount } from '@/utils/formatNumbers';

import { ReactionPill } from './ReactionPill';

export function KudosButton({ post }: { post: Post }): ReactElement {
  const dispatch = useAppDispatch();
  const { kudosCount, hasGivenKudos } = post;
  const countLabel = formatCount(kudosCount, 'kudos', 'kudos');

  return (
    <ReactionPill
      icon="hand-clap"
      label={kudosCount === 0 ? 'Give kudos' : countLabel}
      spokenLabel={`${hasGivenKudos ? 'Take back kudos' : 'Give kudos'}, ${countLabel}`}
      variant={hasGivenKudos ? 'filled' : 'tonal'}
      onPress={() => dispatch(setKudos(post, !hasGivenKudos))}
    />
  );
}
