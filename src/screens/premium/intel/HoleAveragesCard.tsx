import type { CourseIntel } from '@tap-in/golf-rules';
import type { ReactElement } from 'react';

import { BarChart } from '@/components/charts/BarChart';
import { ChartCard } from '@/components/charts/ChartCard';
import { Legend } from '@/components/charts/Legend';
import { formatCount, formatSigned } from '@/utils/formatNumbers';
import { joinDetails } from '@/utils/formatText';

import { useHoleColors } from './useHoleColors';

export function HoleAveragesCard({
  intel,
  roundCount,
}: {
  intel: CourseIntel;
  roundCount: number;
}): ReactElement {
  const { legend, getHoleColor } = useHoleColors(intel);
  // A phone is too narrow for 18 labels.
  const isDense = intel.holes.length > 9;
  const spokenHoles = intel.holes.map(
    (hole) => `hole ${hole.courseHoleNumber} ${formatSigned(hole.averageToPar)}`,
  );

  return (
    <ChartCard title="Average over par" sampleSize={formatCount(roundCount, 'round')}>
      <BarChart
        items={intel.holes}
        getValue={({ averageToPar }) => averageToPar}
        formatValue={(value) => formatSigned(value)}
        getLabel={({ courseHoleNumber }) =>
          isDense && courseHoleNumber % 2 === 0 ? '' : String(courseHoleNumber)
        }
        getColor={(hole) => getHoleColor(hole).fill}
        describeItem={({ courseHoleNumber, par, scoreCount }) =>
          joinDetails(`Hole ${courseHoleNumber}`, `Par ${par}`, formatCount(scoreCount, 'score'))
        }
        summary={`Average over par: ${spokenHoles.join(', ')}`}
      />
      <Legend items={legend} />
    </ChartCard>
  );
}
