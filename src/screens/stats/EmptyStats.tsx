import type { ReactElement } from 'react';

import { Button, EmptyState, LoadingSkeleton } from '@/components/common';
import { IndexProgressSteps, NO_INDEX_TITLE } from '@/components/handicap/IndexProgress';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppSelector } from '@/store/hooks';
import { selectHandicapRecord } from '@/store/rounds/roundSelectors';
import { selectIsRestoring } from '@/store/sync/syncSlice';

export function EmptyStats(): ReactElement {
  const navigation = useAppNavigation();
  const record = useAppSelector(selectHandicapRecord);
  const isRestoring = useAppSelector(selectIsRestoring);

  if (isRestoring) return <LoadingSkeleton shape="cards" />;
  return (
    <EmptyState
      title={NO_INDEX_TITLE}
      message="Finish three rated rounds and your handicap index appears here."
    >
      <IndexProgressSteps record={record} />
      <Button label="Play your first round" onPress={() => navigation.navigate('CourseSearch')} />
      <Button
        label="Add past scores"
        variant="outlined"
        onPress={() => navigation.navigate('AddPastScore')}
      />
    </EmptyState>
  );
}
