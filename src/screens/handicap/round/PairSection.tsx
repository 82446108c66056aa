import type { HandicapEntry, RoundSummary } from '@tap-in/golf-rules';
import type { ReactElement } from 'react';

import { RowGroup, SectionHeader } from '@/components/common';
import { formatDecimal } from '@/utils/formatNumbers';

import { CalculationRow } from './CalculationRow';
import { NineRow } from '../record/RecordRows';

interface PairSectionProps {
  entry: HandicapEntry;
  nine: RoundSummary;
}

/** The sum of `nine` and the other nine of `entry`. It renders nothing for an 18-hole round. */
export function PairSection({ entry, nine }: PairSectionProps): ReactElement | null {
  const otherNine = entry.rounds.find(({ id }) => id !== nine.id);
  if (!otherNine) return null;

  return (
    <>
      <SectionHeader title="Two nines make one score" />
      <RowGroup>
        <CalculationRow title="This nine" figure={formatDecimal(nine.differential)} />
        <NineRow nine={otherNine} differential={otherNine.differential} />
        <CalculationRow
          isResult
          title="Combined differential"
          subtitle="Added before rounding"
          figure={formatDecimal(entry.differential)}
        />
      </RowGroup>
    </>
  );
}
