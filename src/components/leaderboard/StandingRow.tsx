import type { Ranked } from '@tap-in/golf-rules';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Avatar, Column, Row, Text } from '@/components/common';
import { createThemedStyles, radii, sizes, spacing } from '@/theme';
import { formatPosition } from '@/utils/formatGolf';

const POSITION_SIZE = 28;

/** One golfer's line on a group's or a league's leaderboard. */
export interface Standing extends Omit<Ranked<unknown>, 'entry'> {
  name: string;
  isViewer: boolean;
  detail: string;
  /** Precedes the score, as the strokes or "thru 7" do. */
  scoreCaption?: string;
  /** `null` for a golfer without a score on this leaderboard. */
  scoreText: string | null;
  isUnderPar?: boolean;
}

/** A row of a flush `Card`. */
export function StandingRow({ standing }: { standing: Standing }): ReactElement {
  const styles = useStyles();
  const { name, isViewer, detail, scoreCaption, scoreText, isUnderPar } = standing;
  const isLeader = standing.position === 1;

  return (
    <Row gap="sm" style={[styles.row, isViewer && styles.viewerRow]}>
      <View style={[styles.position, isLeader && styles.leadingPosition]}>
        <Text variant="figureTiny" color={isLeader ? 'onGold' : 'onSurface'}>
          {formatPosition(standing)}
        </Text>
      </View>
      <Avatar name={name} size={36} />
      <Column flex={1}>
        <Text variant="bodyStrong" numberOfLines={1}>
          {isViewer ? 'You' : name}
        </Text>
        <Text variant="caption" color="onSurfaceVariant" numberOfLines={1}>
          {detail}
        </Text>
      </Column>
      {scoreText !== null && (
        <>
          <Text variant="caption" color="onSurfaceVariant">
            {scoreCaption}
          </Text>
          <Text
            variant="figureSmall"
            color={isUnderPar ? 'underPar' : 'onSurface'}
            align="right"
            style={styles.score}
          >
            {scoreText}
          </Text>
        </>
      )}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    minHeight: 60,
    // The card clips the first row's divider.
    marginTop: -sizes.hairline,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.lg,
    borderTopWidth: sizes.hairline,
    borderColor: colors.outlineVariant,
  },
  viewerRow: { backgroundColor: colors.primaryContainer },
  position: {
    minWidth: POSITION_SIZE,
    minHeight: POSITION_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  leadingPosition: { backgroundColor: colors.gold },
  score: { minWidth: 38 },
}));
