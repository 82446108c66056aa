import type { CareerTotals } from '@tap-in/golf-rules';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, Divider, FigureRow, Icon, Row, Text, Touchable } from '@/components/common';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { Profile } from '@/services/api/api';
import type { FollowListArgs } from '@/store/social/followQueries';
import { createThemedStyles, sizes, spacing } from '@/theme';
import { formatDecimal, formatInteger } from '@/utils/formatNumbers';

interface FollowLinkProps extends FollowListArgs {
  label: string;
  count: number | undefined;
}

function FollowLink({ label, count, ...listArgs }: FollowLinkProps): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();

  return (
    <Touchable onPress={() => navigation.push('FollowList', listArgs)} style={styles.link}>
      {count !== undefined && <Text variant="figureSmall">{formatInteger(count)}</Text>}
      <Text variant="label" color="onSurfaceVariant">
        {label}
      </Text>
      <Icon name="chevron-right" size={18} color="onSurfaceVariant" />
    </Touchable>
  );
}

interface ProfileTotalsProps {
  userId: string;
  totals: CareerTotals;
  counts: Pick<Profile, 'followerCount' | 'followingCount'> | undefined;
}

export function ProfileTotals({ userId, totals, counts }: ProfileTotalsProps): ReactElement {
  const styles = useStyles();

  return (
    <Card isFlush>
      <View style={styles.figures}>
        <FigureRow
          figures={[
            {
              label: totals.roundCount === 1 ? 'Round' : 'Rounds',
              value: formatInteger(totals.roundCount),
            },
            {
              label: totals.courseCount === 1 ? 'Course' : 'Courses',
              value: formatInteger(totals.courseCount),
            },
            { label: 'Best 18', value: formatInteger(totals.bestGross) },
            { label: 'Average', value: formatDecimal(totals.averageGross) },
          ]}
        />
      </View>
      <Divider />
      <Row align="stretch">
        <FollowLink
          userId={userId}
          direction="followers"
          label={counts?.followerCount === 1 ? 'Follower' : 'Followers'}
          count={counts?.followerCount}
        />
        <View style={styles.separator} />
        <FollowLink
          userId={userId}
          direction="following"
          label="Following"
          count={counts?.followingCount}
        />
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  figures: { paddingHorizontal: spacing.sm, paddingVertical: spacing.lg },
  link: {
    flex: 1,
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs + spacing.xxs,
  },
  separator: { width: sizes.hairline, backgroundColor: colors.outlineVariant },
}));
