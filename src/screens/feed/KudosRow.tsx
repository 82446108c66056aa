import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Avatar, Icon, Row, Touchable } from '@/components/common';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { Post } from '@/services/api/api';
import { selectAccount } from '@/store/account/accountSlice';
import { useAppSelector } from '@/store/hooks';
import { createThemedStyles, radii, sizes, spacing } from '@/theme';
import { formatCount } from '@/utils/formatNumbers';

import { KudosButton } from './KudosButton';
import { ReactionPill } from './ReactionPill';
import { useKudosList } from './useKudosList';

const MAX_AVATAR_COUNT = 4;

/** The kudos button, and the golfers who gave kudos. Authors see the count in place of the button. */
export function KudosRow({ post }: { post: Post }): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const isOwnPost = useAppSelector((state) => selectAccount(state).id === post.author.id);
  const golfers = useKudosList(post.id).data ?? [];

  function openKudosList(): void {
    navigation.navigate('Kudos', { roundId: post.id });
  }

  return (
    <Row justify="space-between" gap="md">
      {isOwnPost ? (
        <ReactionPill
          icon="hand-clap"
          label={formatCount(post.kudosCount, 'kudos', 'kudos')}
          variant="tonal"
          onPress={openKudosList}
        />
      ) : (
        <KudosButton post={post} />
      )}
      {golfers.length > 0 && (
        <Touchable aria-label="See who gave kudos" onPress={openKudosList} style={styles.golfers}>
          {golfers.slice(0, MAX_AVATAR_COUNT).map((golfer) => (
            <View key={golfer.id} style={styles.avatar}>
              <Avatar name={golfer.displayName} size={30} />
            </View>
          ))}
          <Icon name="chevron-right" color="onSurfaceVariant" />
        </Touchable>
      )}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  golfers: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center' },
  avatar: {
    marginLeft: -spacing.xs,
    padding: spacing.xxs,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
}));
