import { type ReactElement } from 'react';

import {
  ConfirmButton,
  DetailLayout,
  ErrorNotice,
  IconTile,
  ListRow,
  Notice,
  RowGroup,
  Text,
} from '@/components/common';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useSession } from '@/hooks/useSession';
import type { ScreenProps } from '@/navigation/routes';
import { selectAccount } from '@/store/account/accountSlice';
import { useAppSelector } from '@/store/hooks';

const DELETED_DATA = [
  {
    icon: 'golf',
    title: 'Your golf',
    subtitle: 'Every round, shot, note and practice session, and your handicap index',
  },
  {
    icon: 'account-group-outline',
    title: 'Your friends and leagues',
    subtitle:
      'Follows, kudos, comments and your place on leaderboards. A league you own passes to another member',
  },
  {
    icon: 'account-outline',
    title: 'Your profile',
    subtitle: 'Your username, email address and any Premium time left',
  },
] as const;

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>): ReactElement {
  const { username } = useAppSelector(selectAccount);
  const { deleteAccount } = useSession();
  const { isPending, error, runAction } = useAsyncAction();

  return (
    <DetailLayout
      title="Delete account"
      footer={
        <>
          <ErrorNotice error={error} />
          <ConfirmButton
            label="Delete my account"
            variant="danger"
            isLoading={isPending}
            confirmation={{
              title: `Delete @${username}?`,
              message: "This can't be undone. Nobody, including us, can bring your rounds back.",
              confirmLabel: 'Delete forever',
              cancelLabel: 'Keep my account',
              isDestructive: true,
            }}
            onPress={() => runAction(deleteAccount)}
          />
        </>
      }
    >
      <Text variant="bodyLarge" color="onSurfaceVariant">
        This erases the following from Tap-In&apos;s server and from this phone, and signs you out
        everywhere.
      </Text>
      <RowGroup>
        {DELETED_DATA.map(({ icon, title, subtitle }) => (
          <ListRow
            key={title}
            leading={<IconTile icon={icon} tone="error" />}
            title={title}
            subtitle={subtitle}
          />
        ))}
      </RowGroup>
      <Notice
        icon="tray-arrow-up"
        title="Keep a copy first"
        message="Export your rounds and everything else."
        onPress={() => navigation.navigate('Export')}
      />
    </DetailLayout>
  );
}
