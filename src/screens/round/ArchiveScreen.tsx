import type { RoundSummary } from '@tap-in/golf-rules';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';

import {
  Button,
  Column,
  EmptyState,
  IconButton,
  ListLayout,
  LoadingSkeleton,
  SectionHeader,
} from '@/components/common';
import { ArchiveLock } from '@/components/premium/ArchiveLock';
import { RoundRow } from '@/components/rounds/RoundRow';
import type { ScreenProps } from '@/navigation/routes';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectLockedRoundCount } from '@/store/premium/premiumSelectors';
import { selectRoundSummaries } from '@/store/rounds/roundSelectors';
import { synchronizeAccount } from '@/store/sync/outboxThunks';
import { selectIsRestoring } from '@/store/sync/syncSlice';
import { formatCount } from '@/utils/formatNumbers';

interface ArchiveItem {
  summary: RoundSummary;
  isFirstOfMonth: boolean;
}

function listArchiveItems(summaries: RoundSummary[]): ArchiveItem[] {
  const months = summaries.map(({ localDate }) => localDate.slice(0, 'YYYY-MM'.length));
  return summaries.map((summary, index) => ({
    summary,
    isFirstOfMonth: months[index] !== months[index - 1],
  }));
}

function ArchiveRow({ summary, isFirstOfMonth }: ArchiveItem): ReactElement {
  return (
    <Column>
      {isFirstOfMonth && <SectionHeader title={format(parseISO(summary.localDate), 'MMMM yyyy')} />}
      <RoundRow summary={summary} />
    </Column>
  );
}

export function ArchiveScreen({ navigation }: ScreenProps<'Archive'>): ReactElement {
  const dispatch = useAppDispatch();
  const summaries = useAppSelector(selectRoundSummaries);
  const lockedCount = useAppSelector(selectLockedRoundCount);
  const isRestoring = useAppSelector(selectIsRestoring);

  const emptyState = (
    <EmptyState title="No rounds yet" message="Every round you finish is kept here.">
      <Button label="Play your first round" onPress={() => navigation.navigate('CourseSearch')} />
    </EmptyState>
  );

  return (
    <ListLayout
      title="Your rounds"
      subtitle={summaries.length > 0 ? formatCount(summaries.length, 'round') : undefined}
      actions={
        <IconButton
          icon="plus"
          label="Add a past score"
          onPress={() => navigation.navigate('AddPastScore')}
        />
      }
      items={listArchiveItems(summaries.slice(0, summaries.length - lockedCount))}
      getKey={({ summary }) => summary.id}
      renderItem={(item) => <ArchiveRow {...item} />}
      emptyState={isRestoring ? <LoadingSkeleton /> : emptyState}
      listFooter={lockedCount > 0 && <ArchiveLock roundCount={lockedCount} />}
      onRefresh={() => dispatch(synchronizeAccount())}
    />
  );
}
