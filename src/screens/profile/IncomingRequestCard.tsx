import type { ReactElement } from 'react';

import { Card, Column, Text } from '@/components/common';
import { FollowRequestButtons } from '@/components/social/FollowRequestButtons';
import type { UserSummary } from '@/services/api/api';
import { getFirstName } from '@/utils/formatText';

export function IncomingRequestCard({ golfer }: { golfer: UserSummary }): ReactElement {
  return (
    <Card>
      <Column gap="md">
        <Text variant="bodyStrong">{getFirstName(golfer.displayName)} asked to follow you</Text>
        <FollowRequestButtons golfer={golfer} />
      </Column>
    </Card>
  );
}
