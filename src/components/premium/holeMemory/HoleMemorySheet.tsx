import type { HoleMemory, PlayedHole } from '@tap-in/golf-rules';
import type { ReactElement } from 'react';

import {
  Card,
  Column,
  EmptyState,
  FigureRow,
  ListRow,
  Notice,
  Row,
  RowGroup,
  Sheet,
  Text,
} from '@/components/common';
import { describeShotResult } from '@/components/map/shots/shotLabels';
import { ScoreMark } from '@/components/scorecard/ScoreMark';
import { formatShortDate } from '@/utils/formatDates';
import { formatCount, formatDecimal, formatInteger } from '@/utils/formatNumbers';

import { Footnote } from '../Footnote';

const RECENT_SCORE_COUNT = 7;

function RecentScores({ results }: Pick<HoleMemory, 'results'>): ReactElement | null {
  const scores = results
    .flatMap(({ strokes, par }) => (strokes === null ? [] : [{ strokes, par }]))
    .slice(0, RECENT_SCORE_COUNT);
  if (scores.length < 2) return null;

  return (
    <Column gap="sm">
      <Text role="heading" variant="bodyStrong">
        Recent scores<Footnote> · latest first</Footnote>
      </Text>
      <Row accessible gap="md" isWrapping>
        {scores.map((score, index) => (
          <ScoreMark key={index} {...score} size={34} />
        ))}
      </Row>
    </Column>
  );
}

function ShotList({ hole: { shots, localDate } }: { hole: PlayedHole }): ReactElement {
  return (
    <Column gap="sm">
      <Text role="heading" variant="bodyStrong">
        Your shots<Footnote> · {formatShortDate(localDate)}</Footnote>
      </Text>
      <RowGroup>
        {shots.map((shot, index) => (
          <ListRow
            key={shot.id}
            title={shot.club ?? 'No club noted'}
            value={describeShotResult(shots, index)}
            leading={
              <Text variant="figureSmall" color="primary">
                {index + 1}
              </Text>
            }
          />
        ))}
      </RowGroup>
    </Column>
  );
}

interface HoleMemorySheetProps {
  memory: HoleMemory;
  holeNumber: number;
  onClose: () => void;
}

export function HoleMemorySheet({
  memory,
  holeNumber,
  onClose,
}: HoleMemorySheetProps): ReactElement {
  const { results, bestStrokes, averageStrokes, lastWithNote, lastWithShots } = memory;
  const [last] = results;

  return (
    <Sheet
      title={`Hole ${holeNumber} memory`}
      subtitle={
        last &&
        `Played ${formatCount(results.length, 'time')}, last on ${formatShortDate(last.localDate)}`
      }
      onClose={onClose}
    >
      {last ? (
        <Card variant="brand">
          <FigureRow
            isOnBrand
            figures={[
              { label: 'Last time', value: String(last.strokes ?? 'Pickup') },
              { label: 'Best', value: formatInteger(bestStrokes) },
              { label: 'Average', value: formatDecimal(averageStrokes) },
            ]}
          />
        </Card>
      ) : (
        <EmptyState
          icon="history"
          title="No score here yet"
          message="Score this hole, mark your shots and leave a note. They'll be waiting on the tee next time."
        />
      )}
      {lastWithNote && (
        <Notice
          icon="note-text-outline"
          tone="warning"
          title={lastWithNote.note}
          message={`Your note, ${formatShortDate(lastWithNote.localDate)}`}
        />
      )}
      <RecentScores results={results} />
      {lastWithShots && <ShotList hole={lastWithShots} />}
      {last && !lastWithShots && (
        <Footnote>Tap Mark shot as you play, and your clubs will be here next time.</Footnote>
      )}
    </Sheet>
  );
}
