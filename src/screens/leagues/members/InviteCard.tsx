import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Card, Column, Row, Text } from '@/components/common';
import { useTextShare } from '@/hooks/useTextShare';

import { formatInvitation } from '../leagueText';

interface InviteCardProps {
  leagueName: string;
  inviteCode: string;
}

export function InviteCard({ leagueName, inviteCode }: InviteCardProps): ReactElement {
  const shareText = useTextShare();
  return (
    <Card variant="brand">
      <Row gap="md" justify="space-between" isWrapping>
        <Column>
          <Text variant="captionStrong" color="onBrandVariant">
            Invite code
          </Text>
          <Text selectable variant="figureLarge" color="onBrand" style={styles.code}>
            {inviteCode}
          </Text>
        </Column>
        <Button
          label="Invite"
          icon="share-variant"
          variant="onBrand"
          isCompact
          onPress={() => shareText(formatInvitation(leagueName, inviteCode))}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: 3 },
});
