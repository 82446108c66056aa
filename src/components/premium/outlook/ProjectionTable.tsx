import type { HandicapOutlook } from '@tap-in/golf-rules';
import type { ReactElement } from 'react';

import { formatHandicapIndex } from '@/utils/formatGolf';
import { formatDecimal, formatSigned } from '@/utils/formatNumbers';

import { describeWorstCase } from './outlookText';
import { FigureTable } from '../FigureTable';
import { Footnote } from '../Footnote';

/** The index that each nearby score would give. The scores that lower it are highlighted. */
export function ProjectionTable({ outlook }: { outlook: HandicapOutlook }): ReactElement {
  return (
    <>
      <FigureTable
        headings={['Score', 'Differential', 'New index', 'Change']}
        rows={outlook.projections.map(({ adjustedGross, differential, handicapIndex }) => ({
          cells: [
            String(adjustedGross),
            formatDecimal(differential),
            formatHandicapIndex(handicapIndex),
            formatSigned(handicapIndex - outlook.handicapIndex),
          ],
          isHighlighted: handicapIndex < outlook.handicapIndex,
        }))}
      />
      <Footnote>
        Your index is {formatHandicapIndex(outlook.handicapIndex)}. {describeWorstCase(outlook)}.
        Scores are adjusted, so no hole counts for more than net double bogey.
      </Footnote>
    </>
  );
}
