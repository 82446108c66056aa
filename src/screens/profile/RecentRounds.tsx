import type { RoundSummary } from '@tap-in/golf-rules';
import type { ReactElement } from 'react';

import { IconTile, ListRow, RowGroup, SectionHeader } from '@/components/common';
import { RoundRow } from '@/components/rounds/RoundRow';
import { useAppNavigation } from '@/hooks/useAppNavigation';

const RECENT_ROUND_COUNT = 3;

/** `rounds` are newest first. */
export function RecentRounds({ rounds }: { rounds: readonly RoundSummary[] }): ReactElement {
  const navigation = useAppNavigation();
  const isEmpty = rounds.length === 0;

  return (
    <>
      <SectionHeader
        title="Recent rounds"
        action={
          isEmpty ? undefined : { label: 'See all', onPress: () => navigation.navigate('Archive') }
        }
      />
      <RowGroup>
        {isEmpty && (
          <ListRow
            title="No rounds yet"
            subtitle="Find a course and tee off"
            leading={<IconTile icon="golf" />}
            onPress={() => navigation.navigate('CourseSearch')}
          />
        )}
        {rounds.slice(0, RECENT_ROUND_COUNT).map((round) => (
          <RoundRow key={round.id} summary={round} />
        ))}
      </RowGroup>
    </>
  );
}
