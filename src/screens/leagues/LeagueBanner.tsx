import type { ReactElement, ReactNode } from 'react';

import { Column, IconTile, Row, Text } from '@/components/common';
import type { League } from '@/services/api/api';
import { createThemedStyles, spacing } from '@/theme';

import { describeLeague } from './leagueText';

interface LeagueBannerProps {
  league: League;
  trailing?: ReactNode;
}

/** The top of a flush `Card` about `league`. */
export function LeagueBanner({ league, trailing }: LeagueBannerProps): ReactElement {
  const styles = useStyles();
  return (
    <Row gap="md" style={styles.banner}>
      <IconTile icon={league.isPrivate ? 'lock' : 'trophy'} tone="onBrand" />
      <Column flex={1}>
        <Text variant="titleSmall" color="onBrand" numberOfLines={2}>
          {league.name}
        </Text>
        <Text variant="caption" color="onBrandVariant">
          {describeLeague(league)}
        </Text>
      </Column>
      {trailing}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: { padding: spacing.lg, backgroundColor: colors.brand },
}));
