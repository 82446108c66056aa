import { useAppNavigation } from '@/hooks/useAppNavigation';
import { selectAccount } from '@/store/account/accountSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { getLeagueCopyKey, useRemoveLeagueMemberMutation } from '@/store/leagues/leagueQueries';
import { clearOfflineCopies } from '@/store/offlineCopies';

import { useLeagueRequest } from '../useLeagueRequest';

/** Leaves the league, or withdraws the request to join it, and closes its page. */
export function useLeaveLeague(leagueId: string): { leaveLeague: () => void; isLeaving: boolean } {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const userId = useAppSelector((state) => selectAccount(state).id);
  const awaitRequest = useLeagueRequest();
  const [removeMember, { isLoading }] = useRemoveLeagueMemberMutation();

  function leaveLeague(): void {
    void awaitRequest(removeMember({ id: leagueId, userId }), () => {
      navigation.goBack();
      void dispatch(clearOfflineCopies([getLeagueCopyKey(leagueId)]));
    });
  }

  return { leaveLeague, isLeaving: isLoading };
}
