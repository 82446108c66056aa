import { useLinkingURL } from 'expo-linking';
import { useEffect } from 'react';

import { useAppNavigation } from '@/hooks/useAppNavigation';

const INVITATION_URL_PREFIX = 'tapin://join/';

export function buildInvitationUrl(inviteCode: string): string {
  return INVITATION_URL_PREFIX + inviteCode;
}

/** Opens a league invitation, also one that launched the app before the golfer had signed in. */
export function useDeepLinks(): void {
  const navigation = useAppNavigation();
  const url = useLinkingURL();

  useEffect(() => {
    if (!url?.startsWith(INVITATION_URL_PREFIX)) return;
    navigation.navigate('JoinLeague', { inviteCode: url.slice(INVITATION_URL_PREFIX.length) });
  }, [navigation, url]);
}
