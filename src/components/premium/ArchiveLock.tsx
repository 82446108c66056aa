import type { ReactElement } from 'react';

import { formatCount } from '@/utils/formatNumbers';

import { PremiumLock } from './PremiumLock';

/** Ends the free archive with the number of rounds past it. */
export function ArchiveLock({ roundCount }: { roundCount: number }): ReactElement {
  return (
    <PremiumLock
      feature="archive"
      text={{
        title: `${formatCount(roundCount, 'more round is', 'more rounds are')} kept`,
        summary: 'Older rounds still count in your stats. Premium opens them.',
      }}
    />
  );
}
