import { summarizeRound } from '@tap-in/golf-rules';
import type { ReactElement } from 'react';

import { Notice, PagedRowGroup, QueryStatus } from '@/components/common';
import { RoundRow } from '@/components/rounds/RoundRow';
import { useAppSelector } from '@/store/hooks';
import { useListFinishedRoundsQuery } from '@/store/rounds/roundQueries';
import { selectIsRestoring } from '@/store/sync/syncSlice';

export function RoundsTab({ courseId }: { courseId: string }): ReactElement {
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
    <PagedRowGroup
      initialRowCount={10}
      items={rounds}
      renderRow={(round) => (
        <RoundRow key={round.id} summary={summarizeRound(round)} isCourseHidden />
      )}
    />
  );
}
