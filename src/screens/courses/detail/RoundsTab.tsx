import { summarizeRound } from '@tap-in/golf-rules';
import { useState, type ReactElement } from 'react';

import { Button, Notice, QueryStatus, RowGroup } from '@/components/common';
import { RoundRow } from '@/components/rounds/RoundRow';
import { useAppSelector } from '@/store/hooks';
import { useListFinishedRoundsQuery } from '@/store/rounds/roundQueries';
import { selectIsRestoring } from '@/store/sync/syncSlice';

const PAGE_SIZE = 10;

export function RoundsTab({ courseId }: { courseId: string }): ReactElement {
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  const isRestoring = useAppSelector(selectIsRestoring);
  const { currentData: rounds, error, refetch } = useListFinishedRoundsQuery({ courseId });

  if (!rounds || isRestoring) return <QueryStatus query={{ error, refetch }} />;
  if (rounds.length === 0) {
    return (
      <Notice
        icon="golf"
        title="No rounds here yet"
        message="Finish a round at this course and it shows up here."
      />
    );
  }
  return (
    <>
      <RowGroup>
        {rounds.slice(0, rowCount).map((round) => (
          <RoundRow key={round.id} summary={summarizeRound(round)} isCourseHidden />
        ))}
      </RowGroup>
      {rounds.length > rowCount && (
        <Button
          label="Show more"
          variant="text"
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
