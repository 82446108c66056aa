import type { ReactElement } from 'react';

import { Notice } from '@/components/common';

const PRIVATE_LEAGUE_DISCLOSURE =
  'Your scores from public and followers-only rounds, even if your account is private. The course, date and card stay with the people you shared them with.';
const PUBLIC_LEAGUE_DISCLOSURE = 'Only the posted rounds that you already share with them.';

/** Which of the golfer's scores the other members of a league see. */
export function SharingNotice({ isPrivate }: { isPrivate: boolean }): ReactElement {
  return (
    <Notice
      icon="eye-outline"
      title="What members see"
      message={isPrivate ? PRIVATE_LEAGUE_DISCLOSURE : PUBLIC_LEAGUE_DISCLOSURE}
    />
  );
}
