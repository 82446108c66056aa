import type { ReactElement } from 'react';

import { EmptyState, PagedListLayout } from '@/components/common';
import { GolferLinkRow } from '@/components/social/GolferLinkRow';
import type { ScreenProps } from '@/navigation/routes';

import { useKudosList } from './useKudosList';

export function KudosScreen({ route }: ScreenProps<'Kudos'>): ReactElement {
  const golfers = useKudosList(route.params.roundId);

  return (
    <PagedListLayout
      title="Kudos"
      list={golfers}
      getKey={(golfer) => golfer.id}
      renderItem={(golfer) => <GolferLinkRow golfer={golfer} />}
      emptyState={
        <EmptyState
          icon="hand-clap"
          title="No kudos yet"
          message="Golfers who applaud this round show up here."
        />
      }
    />
  );
}
