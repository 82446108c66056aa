import type { Round, Visibility } from '@tap-in/golf-rules';
import type { ReactElement } from 'react';

import { Column, SegmentedControl, Text, type Choice } from '@/components/common';
import { selectAccount } from '@/store/account/accountSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { setRoundVisibility } from '@/store/rounds/roundActions';

const VISIBILITY_CHOICES: Choice<Visibility>[] = [
  { value: 'public', label: 'Public' },
  { value: 'followers', label: 'Followers' },
  { value: 'private', label: 'Private' },
];

function describeAudience({ sharing }: Round, isAccountPrivate: boolean): string {
  if (sharing.visibility === 'private') return 'Saved. Only you can see this round.';
  const audience =
    sharing.visibility === 'public' && !isAccountPrivate ? 'everyone' : 'your followers';
  return sharing.postedAt === null
    ? `Saved. Post it to share it with ${audience}.`
    : `Posted for ${audience} to see.`;
}

export function VisibilityControl({ round }: { round: Round }): ReactElement {
  const dispatch = useAppDispatch();
  const isAccountPrivate = useAppSelector((state) => selectAccount(state).isPrivate);

  return (
    <Column gap="xs">
      <SegmentedControl
        label="Who can see this round"
        choices={VISIBILITY_CHOICES}
        value={round.sharing.visibility}
        onChange={(visibility) => void dispatch(setRoundVisibility(round.id, visibility))}
      />
      <Text variant="caption" color="onSurfaceVariant" align="center" aria-live="polite">
        {describeAudience(round, isAccountPrivate)}
      </Text>
    </Column>
  );
}
