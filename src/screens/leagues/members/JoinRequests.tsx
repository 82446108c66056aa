import type { ReactElement } from 'react';

import { SectionHeader } from '@/components/common';
import { AnswerButtons } from '@/components/social/AnswerButtons';
import { RequestCard } from '@/components/social/RequestCard';
import type { LeagueMember } from '@/services/api/api';
import {
  useRemoveLeagueMemberMutation,
  useSetLeagueMemberRoleMutation,
} from '@/store/leagues/leagueQueries';

import { describeRequests } from '../leagueText';
import { useLeagueRequest } from '../useLeagueRequest';

/** The cards are not virtualized. Answering one brings the next request into view. */
const MAX_CARD_COUNT = 10;

interface JoinRequestsProps {
  leagueId: string;
  requests: LeagueMember[];
}

export function JoinRequests({ leagueId, requests }: JoinRequestsProps): ReactElement {
  const awaitRequest = useLeagueRequest();
  const [setMemberRole] = useSetLeagueMemberRoleMutation();
  const [removeMember] = useRemoveLeagueMemberMutation();

  function answerRequest(userId: string, isApproved: boolean): Promise<void> {
    const member = { id: leagueId, userId };
    return awaitRequest(
      isApproved ? setMemberRole({ ...member, body: { role: 'member' } }) : removeMember(member),
    );
  }

  return (
    <>
      <SectionHeader title={describeRequests(requests.length)} />
      {requests.slice(0, MAX_CARD_COUNT).map(({ user }) => (
        <RequestCard key={user.id} golfer={user}>
          <AnswerButtons
            golfer={user}
            onAnswer={(isApproved) => answerRequest(user.id, isApproved)}
          />
        </RequestCard>
      ))}
    </>
  );
}
