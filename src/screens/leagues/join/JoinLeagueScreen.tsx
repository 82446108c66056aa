import { INVITE_CODE_LENGTH, normalizeInviteCode } from '@tap-in/golf-rules';
import { useEffect, useState, type ReactElement } from 'react';

import {
  Button,
  DetailLayout,
  IconTile,
  ListRow,
  Notice,
  RowGroup,
  TextField,
} from '@/components/common';
import type { ScreenProps } from '@/navigation/routes';
import type { League } from '@/services/api/api';
import { describeError } from '@/services/api/apiError';
import {
  useAcceptLeagueInvitationMutation,
  usePreviewLeagueInvitationMutation,
} from '@/store/leagues/leagueQueries';

import { describeLeague, PRIVATE_LEAGUE_DISCLOSURE } from '../leagueText';
import { useLeagueRequest } from '../useLeagueRequest';

const CODE_HINT = `A code has ${INVITE_CODE_LENGTH} letters and numbers. Any member can send you one.`;
const ERROR_MESSAGES = { league_not_found: 'No league has that code. It may have been replaced.' };

function getJoinLabel({ role, isPrivate }: League): string {
  if (role !== 'none') return 'Open league';
  return isPrivate ? 'Ask to join' : 'Join league';
}

export function JoinLeagueScreen({ navigation, route }: ScreenProps<'JoinLeague'>): ReactElement {
  const [text, setText] = useState(route.params?.inviteCode ?? '');
  const [previewInvitation, preview] = usePreviewLeagueInvitationMutation();
  const [acceptInvitation, acceptance] = useAcceptLeagueInvitationMutation();
  const awaitRequest = useLeagueRequest();
  const inviteCode = normalizeInviteCode(text);
  const isComplete = inviteCode.length === INVITE_CODE_LENGTH;
  const league = isComplete ? preview.data : undefined;

  useEffect(() => {
    if (isComplete) void previewInvitation({ body: { inviteCode } });
  }, [previewInvitation, isComplete, inviteCode]);

  function handleJoin({ id, role }: League): void {
    const openLeague = (): void => navigation.replace('League', { leagueId: id });
    if (role === 'none') awaitRequest(acceptInvitation({ body: { inviteCode } }), openLeague);
    else openLeague();
  }

  return (
    <DetailLayout
      title="Join with a code"
      footer={
        league ? (
          <Button
            label={getJoinLabel(league)}
            isLoading={acceptance.isLoading}
            onPress={() => handleJoin(league)}
          />
        ) : (
          <Button
            label="Find league"
            isDisabled={!isComplete}
            isLoading={preview.isLoading}
            onPress={() => previewInvitation({ body: { inviteCode } })}
          />
        )
      }
    >
      <TextField
        label="Invite code"
        icon="ticket-confirmation-outline"
        value={text}
        onChangeText={setText}
        autoCapitalize="characters"
        autoCorrect={false}
        autoFocus={!route.params}
        hint={league ? undefined : CODE_HINT}
        error={
          isComplete && preview.error ? describeError(preview.error, ERROR_MESSAGES) : undefined
        }
      />
      {league && (
        <RowGroup>
          <ListRow
            leading={<IconTile icon={league.isPrivate ? 'lock' : 'trophy'} />}
            title={league.name}
            subtitle={describeLeague(league)}
          />
        </RowGroup>
      )}
      {league?.isPrivate && (
        <Notice icon="eye-outline" title="What members see" message={PRIVATE_LEAGUE_DISCLOSURE} />
      )}
    </DetailLayout>
  );
}
