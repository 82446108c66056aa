import type { ReactElement } from 'react';

import { Avatar, Card, Column, IconTile, Row, Text } from '@/components/common';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { selectAccount } from '@/store/account/accountSlice';
import { useAppSelector } from '@/store/hooks';

export function ProfileCard(): ReactElement {
  const navigation = useAppNavigation();
  const { displayName, username, email } = useAppSelector(selectAccount);

  return (
    <Card
      variant="brand"
      spokenLabel={`Edit profile: ${displayName}, @${username}, ${email}`}
      onPress={() => navigation.navigate('EditProfile')}
    >
      <Row gap="md">
        <Avatar name={displayName} size={56} />
        <Column flex={1}>
          <Text variant="titleSmall" color="onBrand" numberOfLines={2}>
            {displayName}
          </Text>
          <Text variant="label" color="brandAccent" numberOfLines={1}>
            @{username}
          </Text>
          <Text variant="caption" color="onBrandVariant" numberOfLines={1}>
            {email}
          </Text>
        </Column>
        <IconTile icon="pencil-outline" tone="onBrand" />
      </Row>
    </Card>
  );
}
