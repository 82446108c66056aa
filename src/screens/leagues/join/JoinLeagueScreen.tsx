import { INVITE_CODE_LENGTH } from '@tap-in/golf-rules';
import { useEffect, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { Button, Card, CodeField, ErrorNotice, ListRow, RowGroup, Text } from '@/components/common';
import { HeadlineLayout } from '@/components/social/HeadlineLayout';
import { extractInviteCode } from '@/navigation/deepLinks';
import type { ScreenProps } from '@/navigation/routes';
import type { League } from '@/services/api/api';
import {
  useAcceptLeagueInvitationMutation,
  usePreviewLeagueInvitationMutation,
} from '@/store/leagues/leagueQueries';

import { LeagueBanner } from '../LeagueBanner';
import { SharingNotice } from '../SharingNotice';
import { useLeagueRequest } from '../useLeagueRequest';

const ERROR_MESSAGES = { league_not_found: 'No league has that code. It may have been replaced.' };

function getJoinLabel({ role, isPrivate }: League): string {
  if (role !== 'none') return 'Open league';
  return isPrivate ? 'Ask to join' : 'Join league';
}

export function JoinLeagueScreen({ navigation, route }: ScreenProps<'JoinLeague'>): ReactElement {
  const [inviteCode, setInviteCode] = useState(route.params?.inviteCode ?? '');
  const [previewInvitation, preview] = usePreviewLeagueInvitationMutation();
  const [acceptInvitation, acceptance] = useAcceptLeagueInvitationMutation();
  const awaitRequest = useLeagueRequest();
  const isComplete = inviteCode.length === INVITE_CODE_LENGTH;
  const league = isComplete ? preview.data : undefined;
  const error = isComplete ? preview.error : undefined;

  useEffect(() => {
    if (!isComplete) return;
    // On a small phone the keyboard would cover the league and what its members see.
    Keyboard.dismiss();
    void previewInvitation({ body: { inviteCode } });
  }, [previewInvitation, isComplete, inviteCode]);

  function enterText(text: string): void {
    // The field is full after a failure, so further input replaces the code.
    const isReplacing = error && text.startsWith(inviteCode);
    setInviteCode(extractInviteCode(isReplacing ? text.slice(INVITE_CODE_LENGTH) : text));
  }

  function submitCode(): void {
    if (!league) return void previewInvitation({ body: { inviteCode } });

    const openLeague = (): void => navigation.replace('League', { leagueId: league.id });
    if (league.role === 'none')
      void awaitRequest(acceptInvitation({ body: { inviteCode } }), openLeague);
    else openLeague();
  }

  return (
    <HeadlineLayout
      title="Join a league"
      subtitle="Enter its invite code."
      footer={
        isComplete && (
          <Button
            label={league ? getJoinLabel(league) : 'Find league'}
            isLoading={preview.isLoading || acceptance.isLoading}
            onPress={submitCode}
          />
        )
      }
    >
      <CodeField
        label="Invite code"
        length={INVITE_CODE_LENGTH}
        value={inviteCode}
        isInvalid={Boolean(error)}
        onChangeText={enterText}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        autoFocus={!route.params}
      />
      <ErrorNotice error={error} messagesByCode={ERROR_MESSAGES} />
      {league ? (
        <>
          <Card isFlush>
            <LeagueBanner league={league} />
          </Card>
          <SharingNotice isPrivate={league.isPrivate} />
        </>
      ) : (
        <>
          <Text variant="caption" color="onSurfaceVariant">
            Any member can send you the code. You can paste their whole message.
          </Text>
          <RowGroup>
            <ListRow
              icon="magnify"
              title="No code?"
              subtitle="Public leagues are open to everyone"
              onPress={() => navigation.replace('LeagueSearch')}
            />
          </RowGroup>
        </>
      )}
    </HeadlineLayout>
  );
}
