import type { CourseIntel } from '@tap-in/golf-rules';
import type { ReactElement } from 'react';

import { ChartCard } from '@/components/charts/ChartCard';
import { Legend } from '@/components/charts/Legend';
import { FigureRow } from '@/components/common';
import { Footnote } from '@/components/premium/Footnote';
import { useAppTheme } from '@/theme';
import { formatCount, formatSigned } from '@/utils/formatNumbers';

import { StackedBar } from '../StackedBar';

export function StrokesLostCard({ strokesLost }: Pick<CourseIntel, 'strokesLost'>): ReactElement {
  const { scoreColors } = useAppTheme();
  if (!strokesLost) {
    return (
      <ChartCard title="Strokes lost" sampleSize="no putts yet">
        <Footnote>
          Enter your putts here to split the strokes you lose between tee to green and putting.
        </Footnote>
      </ChartCard>
    );
  }

  const parts = [
    { label: 'Tee to green', value: strokesLost.teeToGreen, fill: scoreColors.par },
    { label: 'Putting', value: strokesLost.putting, fill: scoreColors.bogey },
  ];
  return (
    <ChartCard
      title="Strokes lost"
      sampleSize={`per ${formatCount(strokesLost.holeCount, 'hole')}`}
    >
      <FigureRow
        figures={[
          ...parts,
          { label: 'To par', value: strokesLost.teeToGreen + strokesLost.putting },
        ].map(({ label, value }) => ({ label, value: formatSigned(value) }))}
      />
      {parts.every(({ value }) => value > 0) && (
        <>
          <StackedBar segments={parts} />
          <Legend items={parts} />
        </>
      )}
      <Footnote>
        Par allows two putts a hole, and the rest to reach the green. A minus means strokes saved.
      </Footnote>
    </ChartCard>
  );
}
