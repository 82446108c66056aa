import { useState, type ReactElement } from 'react';

import { ErrorNotice, ListRow, RowGroup, SectionHeader, SwitchRow } from '@/components/common';
import { zNotification } from '@/services/api/generated/schemas/zod.gen';
import { fetchValidated } from '@/services/api/httpClient';

import type { DevServices } from '../services/createDevServices';

const EVENTS = [
  {
    event: 'follow',
    title: 'New follower',
    subtitle: 'A follow request when the account is private',
  },
  { event: 'kudos', title: 'Kudos', subtitle: 'On the newest posted round' },
  { event: 'comment', title: 'Comment', subtitle: 'On the newest posted round' },
  { event: 'leagueApproval', title: 'League approval', subtitle: 'For a new private league' },
];

const ERROR_MESSAGES = { post_not_found: 'Post a round first.' };

interface PushSectionProps {
  services: DevServices;
  onEmitted: () => void;
}

/** The dev server stores each event, so the inbox lists it and its subject opens. */
export function PushSection({
  services: { apiUrl, pushService, tokenStore },
  onEmitted,
}: PushSectionProps): ReactElement {
  const [isFailing, setIsFailing] = useState(pushService.isRegistrationFailing);
  const [error, setError] = useState<unknown>(null);

  async function emitEvent(event: string): Promise<void> {
    const token = (await tokenStore.loadSession())?.token ?? null;
    const request = { url: '/dev/events', method: 'POST', body: { event } };
    pushService.emitMessage(await fetchValidated({ apiUrl, token }, request, zNotification));
    onEmitted();
  }

  return (
    <>
      <SectionHeader title="Push" />
      <ErrorNotice error={error} messagesByCode={ERROR_MESSAGES} />
      <RowGroup>
        {EVENTS.map(({ event, ...rowProps }) => (
          <ListRow key={event} {...rowProps} onPress={() => emitEvent(event).catch(setError)} />
        ))}
        <SwitchRow
          title="Fail registration"
          subtitle="No message is delivered"
          isOn={isFailing}
          onChange={(isOn) => {
            pushService.setRegistrationFailing(isOn);
            setIsFailing(isOn);
          }}
        />
      </RowGroup>
    </>
  );
}
