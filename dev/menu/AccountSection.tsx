import { useEffect, useState, type ReactElement } from 'react';
import { z } from 'zod';

import { ErrorNotice, ListRow, RowGroup, SectionHeader } from '@/components/common';
import type { Session } from '@/services/api/api';
import { zSession } from '@/services/api/generated/schemas/zod.gen';
import { fetchValidated, sendRequest } from '@/services/api/httpClient';
import type { Services } from '@/services/services';

const TEST_LOGINS = [
  { title: 'New golfer', subtitle: 'Starts at onboarding', username: undefined },
  { title: 'Free golfer', subtitle: 'Sam: a few months of rounds, trial unused', username: 'sam' },
  {
    title: 'Premium golfer',
    subtitle: 'Alex: a season of rounds, friends and leagues',
    username: 'alex',
  },
];

const emailedCodeSchema = z.object({ to: z.string(), code: z.string() });

interface AccountSectionProps {
  services: Services;
  onSignIn: (session: Session) => void;
  onExpired: () => void;
}

export function AccountSection({
  services: { apiUrl, tokenStore },
  onSignIn,
  onExpired,
}: AccountSectionProps): ReactElement {
  const [emailedCode, setEmailedCode] = useState<z.infer<typeof emailedCodeSchema> | null>(null);
  const [error, setError] = useState<unknown>(null);

  useEffect(() => {
    fetchValidated({ apiUrl, token: null }, { url: '/dev/emails/latest' }, emailedCodeSchema).then(
      setEmailedCode,
      () => setEmailedCode(null),
    );
  }, [apiUrl]);

  function signInAs(username: string | undefined): void {
    fetchValidated(
      { apiUrl, token: null },
      { url: '/dev/sessions', method: 'POST', body: { username } },
      zSession,
    ).then(onSignIn, setError);
  }

  async function revokeSessions(): Promise<void> {
    const token = (await tokenStore.loadSession())?.token ?? null;
    const result = await sendRequest({ apiUrl, token }, { url: '/dev/sessions', method: 'DELETE' });
    if (result.error) setError(result.error);
    else onExpired();
  }

  return (
    <>
      <SectionHeader title="Test logins" />
      <ErrorNotice error={error} />
      <RowGroup>
        {TEST_LOGINS.map(({ title, subtitle, username }) => (
          <ListRow
            key={title}
            title={title}
            subtitle={subtitle}
            onPress={() => signInAs(username)}
          />
        ))}
        <ListRow
          title="Latest emailed code"
          subtitle={emailedCode?.to}
          value={emailedCode?.code ?? 'None yet'}
        />
        <ListRow
          title="Expire this session"
          subtitle="The next request gets a 401"
          onPress={revokeSessions}
        />
      </RowGroup>
    </>
  );
}
