import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Avatar, Column, Icon, Text, Touchable, type IconName } from '@/components/common';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import type { Notification } from '@/services/api/api';
import { describeNotificationEvent } from '@/store/social/notificationKinds';
import { createThemedStyles, fontFamilies, radii, spacing } from '@/theme';
import { formatTimeAgo } from '@/utils/formatDates';

import { openNotificationSubject } from './openNotificationSubject';

const KIND_ICONS: Record<Notification['kind'], IconName> = {
  follow_request: 'account-clock',
  new_follower: 'account-plus',
  follow_accepted: 'account-check',
  kudos: 'hand-clap',
  comment: 'comment',
  group_invitation: 'golf',
  league_request: 'trophy',
  league_approval: 'trophy',
};

export function NotificationRow({ notification }: { notification: Notification }): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const now = useCurrentTime();
  const { kind, actor, commentText, createdAt, isRead } = notification;

  return (
    <Touchable onPress={() => openNotificationSubject(navigation, notification)} style={styles.row}>
      <View>
        <Avatar name={actor.displayName} size={44} />
        <View style={styles.kindIcon}>
          <Icon name={KIND_ICONS[kind]} size={13} color="onPrimaryContainer" />
        </View>
      </View>
      <Column flex={1} gap="xxs">
        <Text>
          <Text style={styles.name}>{actor.displayName}</Text>{' '}
          {describeNotificationEvent(notification)}
        </Text>
        {commentText !== null && (
          <Text color="onSurfaceVariant" numberOfLines={2}>
            “{commentText}”
          </Text>
        )}
        <Text variant="caption" color="onSurfaceVariant">
          {formatTimeAgo(createdAt, now)}
        </Text>
      </Column>
      <View style={styles.unreadMark}>
        {!isRead && <Icon name="circle" size={spacing.md} color="primary" label="Unread" />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.lg,
    paddingVertical: spacing.md,
  },
  kindIcon: {
    position: 'absolute',
    right: -8,
    bottom: -9,
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.primaryContainer,
  },
  name: { fontFamily: fontFamilies.bold },
  unreadMark: { width: spacing.md, alignSelf: 'center' },
}));
