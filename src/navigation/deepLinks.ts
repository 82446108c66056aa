import { INVITE_CODE_LENGTH, normalizeInviteCode } from '@tap-in/golf-rules';
import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';
import { useEffect } from 'react';

import { useAppNavigation } from '@/hooks/useAppNavigation';

const INVITATION_URL_PREFIX = 'tapin://join/';

export function buildInvitationUrl(inviteCode: string): string {
  return INVITATION_URL_PREFIX + inviteCode;
}

/** `text` is a code as typed, an invitation link, or a pasted message that contains the link. */
export function extractInviteCode(text: string): string {
  const [, linkedCode] = text.split(INVITATION_URL_PREFIX);
  return normalizeInviteCode(linkedCode ?? text).slice(0, INVITE_CODE_LENGTH);
}

/** Opens a league invitation, also one that launched the app before the golfer had signed in. */
export function useDeepLinks(): void {
  const navigation = useAppNavigation();

  useEffect(() => {
    function openUrl(url: string | null): void {
      if (!url?.startsWith(INVITATION_URL_PREFIX)) return;
      // The next sign-in would otherwise open the same invitation again.
      clearInitialURL();
      navigation.push('JoinLeague', { inviteCode: extractInviteCode(url) });
    }

    openUrl(getLinkingURL());
    const subscription = addEventListener('url', ({ url }) => openUrl(url));
    return () => subscription.remove();
  }, [navigation]);
}
