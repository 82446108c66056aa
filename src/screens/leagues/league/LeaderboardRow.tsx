import type { ReactElement } from 'react';

import { Avatar, Column, Text, Touchable } from '@/components/common';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { createThemedStyles, spacing } from '@/theme';

import type { Standing } from '../standings';

export function LeaderboardRow({ standing }: { standing: Standing }): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { user, isViewer, positionText, detail, strokes, scoreText, isUnderPar, roundId } =
    standing;

  function openSubject(): void {
    if (roundId) navigation.navigate('Post', { roundId });
    else navigation.navigate('GolferProfile', { userId: user.id });
  }

  return (
    <Touchable onPress={openSubject} style={[styles.row, isViewer && styles.viewerRow]}>
      <Text variant="figureTiny" style={styles.position}>
        {positionText}
      </Text>
      <Avatar name={user.displayName} size={36} />
      <Column flex={1}>
        <Text variant="bodyStrong" numberOfLines={1}>
          {isViewer ? 'You' : user.displayName}
        </Text>
        <Text variant="caption" color="onSurfaceVariant" numberOfLines={1}>
          {detail}
        </Text>
      </Column>
      <Text variant="caption" color="onSurfaceVariant">
        {strokes}
      </Text>
      <Text
        variant="figureSmall"
        color={isUnderPar ? 'underPar' : 'onSurface'}
        align="right"
        style={styles.score}
      >
        {scoreText}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  viewerRow: { backgroundColor: colors.primaryContainer },
  position: { minWidth: 20 },
  score: { minWidth: spacing.xxl },
}));
