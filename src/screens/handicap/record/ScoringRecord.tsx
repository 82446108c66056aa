import { HANDICAP_WINDOW_SIZE } from '@tap-in/golf-rules';
import type { ReactElement } from 'react';

import { Badge, PagedRowGroup, RowGroup, SectionHeader } from '@/components/common';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppSelector } from '@/store/hooks';
import { selectHandicapRecord, selectRoundSummaries } from '@/store/rounds/roundSelectors';

import { EntryRow, ExcludedRoundRow, NineRow } from './RecordRows';

/** Every finished round, newest first: in the window, left out, or older than the window. */
export function ScoringRecord(): ReactElement {
  const navigation = useAppNavigation();
  const { entries, unpairedNine, handicapIndex } = useAppSelector(selectHandicapRecord);
  const summaries = useAppSelector(selectRoundSummaries);
  const addAction = {
    label: 'Add a past score',
    onPress: () => navigation.navigate('AddPastScore'),
  };

  return (
    <>
      {(entries.length > 0 || unpairedNine) && (
        <>
          <SectionHeader
            title="Scoring record"
            action={handicapIndex === null ? undefined : addAction}
          />
          <RowGroup>
            {unpairedNine && (
              <NineRow
                nine={unpairedNine}
                badge={<Badge tone="neutral" label="9 holes" />}
                remark="Waiting for another nine"
              />
            )}
            {entries
              .slice(-HANDICAP_WINDOW_SIZE)
              .reverse()
              .map((entry, index) => (
                <EntryRow
                  key={entry.rounds[0].id}
                  entry={entry}
                  isNextToDropOut={index === HANDICAP_WINDOW_SIZE - 1}
                />
              ))}
          </RowGroup>
        </>
      )}
      <PagedRowGroup
        title="Left out"
        items={summaries.filter(({ exclusionReason }) => exclusionReason !== null)}
        renderRow={(round) => <ExcludedRoundRow key={round.id} round={round} />}
      />
      <PagedRowGroup
        title="Earlier scores"
        items={entries.slice(0, -HANDICAP_WINDOW_SIZE).reverse()}
        renderRow={(entry) => <EntryRow key={entry.rounds[0].id} entry={entry} />}
      />
    </>
  );
}
