import {
  calculateHoleMemory,
  calculateSum,
  type HoleAverage,
  type Round,
} from '@tap-in/golf-rules';
import { useState, type ReactElement } from 'react';

import { ChartCard } from '@/components/charts/ChartCard';
import { Column, ListRow, Text } from '@/components/common';
import { CourseThumbnail } from '@/components/map/CourseThumbnail';
import { HoleMemorySheet } from '@/components/premium/holeMemory/HoleMemorySheet';
import { formatCount, formatDecimal, formatSigned } from '@/utils/formatNumbers';

function describeLoss({ strokesLost, scoreCount }: HoleAverage): string {
  if (!strokesLost) return formatCount(scoreCount, 'score');
  return `Tee to green ${formatSigned(strokesLost.teeToGreen)}\nPutting ${formatSigned(strokesLost.putting)}`;
}

interface CostliestHolesProps {
  courseId: string;
  holes: HoleAverage[];
  rounds: Round[];
}

export function CostliestHoles({
  courseId,
  holes,
  rounds,
}: CostliestHolesProps): ReactElement | null {
  const [openHoleNumber, setOpenHoleNumber] = useState<number | null>(null);
  if (holes.length === 0) return null;

  const totalToPar = calculateSum(holes.map(({ averageToPar }) => averageToPar));
  return (
    <ChartCard title="Costliest holes" sampleSize={`${formatDecimal(totalToPar)} strokes a round`}>
      <Column>
        {holes.map((hole) => (
          <ListRow
            key={hole.courseHoleNumber}
            title={`Hole ${hole.courseHoleNumber} · Par ${hole.par}`}
            subtitle={describeLoss(hole)}
            leading={<CourseThumbnail courseId={courseId} holeNumber={hole.courseHoleNumber} />}
            trailing={<Text variant="figure">{formatSigned(hole.averageToPar)}</Text>}
            onPress={() => setOpenHoleNumber(hole.courseHoleNumber)}
          />
        ))}
      </Column>
      {openHoleNumber !== null && (
        <HoleMemorySheet
          memory={calculateHoleMemory(rounds, { courseId, courseHoleNumber: openHoleNumber })}
          holeNumber={openHoleNumber}
          onClose={() => setOpenHoleNumber(null)}
        />
      )}
    </ChartCard>
  );
}
