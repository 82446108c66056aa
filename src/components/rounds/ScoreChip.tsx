import type { ScoreTotals } from '@tap-in/golf-rules';
import type { ReactElement } from 'react';

import { FigureChip } from '@/components/common';
import { formatToPar } from '@/utils/formatGolf';
import { formatInteger } from '@/utils/formatNumbers';

/** A round's gross score above its score to par. */
export function ScoreChip({ gross, toPar }: Pick<ScoreTotals, 'gross' | 'toPar'>): ReactElement {
  if (toPar === null) return <FigureChip figure={formatInteger(gross)} />;

  return (
    <FigureChip
      figure={formatInteger(gross)}
      caption={formatToPar(toPar)}
      captionColor={toPar < 0 ? 'underPar' : undefined}
    />
  );
}
