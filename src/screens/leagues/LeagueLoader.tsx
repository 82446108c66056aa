import type { ReactElement } from 'react';

import { DetailLayout } from '@/components/common';
import { UnavailableScreen } from '@/components/social/UnavailableScreen';
import { useOfflineCopy } from '@/hooks/useOfflineCopy';
import type { League } from '@/services/api/api';
import { hasErrorStatus } from '@/services/api/apiError';
import { getLeagueCopyKey, useGetLeagueQuery } from '@/store/leagues/leagueQueries';

interface LeagueLoaderProps {
  leagueId: string;
  children: (league: League) => ReactElement;
}

/** Renders a screen about a league, or its loading, error or unavailable state. */
export function LeagueLoader({ leagueId, children }: LeagueLoaderProps): ReactElement {
  const league = useOfflineCopy(getLeagueCopyKey(leagueId), useGetLeagueQuery({ id: leagueId }));

  if (hasErrorStatus(league.error, 404)) {
    return (
      <UnavailableScreen
        title="This league isn't available"
        message="It was deleted, or it's private and you aren't a member."
      />
    );
  }
  return league.data ? children(league.data) : <DetailLayout title="League" query={league} />;
}
