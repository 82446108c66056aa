import { api } from '@/services/api/api';

import type { AppThunk } from '../createStore';
import { clearCopiesOnRefusal, clearCopiesOnSuccess } from '../social/lostAccess';
import { waitForQueries } from '../waitForQueries';

export const LEAGUES_COPY_KEY = 'leagues';

export function getLeagueCopyKey(leagueId: string, part = ''): string {
  return `league:${leagueId}:${part}`;
}

const READ = { providesTags: ['Leagues'] } as const;
const WRITE = { invalidatesTags: ['Leagues'] } as const;

const leagueApi = api.enhanceEndpoints({
  endpoints: {
    listLeagues: READ,
    searchLeagues: READ,
    listLeagueScores: READ,
    listLeagueMembers: READ,
    getLeague: {
      ...READ,
      onQueryStarted: ({ id }, lifecycle) =>
        clearCopiesOnRefusal(lifecycle, [getLeagueCopyKey(id)]),
    },
    createLeague: WRITE,
    updateLeague: WRITE,
    replaceInviteCode: WRITE,
    joinLeague: WRITE,
    acceptLeagueInvitation: WRITE,
    setLeagueMemberRole: { invalidatesTags: ['Leagues', 'Notifications'] },
    removeLeagueMember: { invalidatesTags: ['Leagues', 'Notifications'] },
    deleteLeague: {
      ...WRITE,
      onQueryStarted: ({ id }, lifecycle) =>
        clearCopiesOnSuccess(lifecycle, [getLeagueCopyKey(id)]),
    },
  },
});

export const {
  useListLeaguesQuery,
  useSearchLeaguesQuery,
  useGetLeagueQuery,
  useListLeagueScoresQuery,
  useListLeagueMembersQuery,
  useCreateLeagueMutation,
  useUpdateLeagueMutation,
  useDeleteLeagueMutation,
  useReplaceInviteCodeMutation,
  useJoinLeagueMutation,
  usePreviewLeagueInvitationMutation,
  useAcceptLeagueInvitationMutation,
  useSetLeagueMemberRoleMutation,
  useRemoveLeagueMemberMutation,
} = leagueApi;

/** Refetches every league query on screen, and resolves when they have settled. */
export function refreshLeagues(): AppThunk<Promise<unknown>> {
  return (dispatch) => {
    dispatch(api.util.invalidateTags(['Leagues']));
    return dispatch(waitForQueries());
  };
}
