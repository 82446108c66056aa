import type { PuttingBand } from '@tap-in/golf-rules';
import type { ReactElement } from 'react';

import { ChartCard } from '@/components/charts/ChartCard';
import { FigureTable } from '@/components/premium/FigureTable';
import { formatCount, formatDecimal, formatPercent } from '@/utils/formatNumbers';

import { formatBand, formatHoleTotal } from './bandText';

export function PuttingTableCard({ bands }: { bands: PuttingBand[] }): ReactElement {
  return (
    <ChartCard title="On the course" sampleSize={formatHoleTotal(bands)}>
      <FigureTable
        headings={['Feet', 'Holed', '3-putts', 'Avg. putts']}
        rows={bands.map(({ band, holeCount, makeRate, threePuttRate, averagePutts }) => ({
          cells: [
            formatBand(band),
            formatPercent(makeRate),
            formatPercent(threePuttRate),
            formatDecimal(averagePutts, 2),
          ],
          caption: formatCount(holeCount, 'hole'),
        }))}
      />
    </ChartCard>
  );
}
