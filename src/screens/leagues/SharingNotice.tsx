import type { ReactElement } from 'react';

import { Notice } from '@/components/common';

import { PRIVATE_LEAGUE_DISCLOSURE } from './leagueText';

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
