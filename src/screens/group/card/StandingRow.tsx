import type { GroupStanding, Ranked, ScoreBasis } from '@tap-in/golf-rules';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Avatar, Column, Row, Text } from '@/components/common';
import { createThemedStyles, radii, sizes, spacing } from '@/theme';
import { formatCourseHandicap, formatPosition, formatToPar } from '@/utils/formatGolf';
import { BLANK, formatCount } from '@/utils/formatNumbers';

function describeTotal({ total, courseHandicap }: GroupStanding, basis: ScoreBasis): string {
  if (basis === 'net' && courseHandicap === null) return 'No handicap';
  if (total === null) return 'No scores';
  if (basis === 'gross') return formatCount(total, 'stroke');
  return `Net ${total} off ${formatCourseHandicap(courseHandicap)}`;
}

/** "F" for a full card, as on a tournament leaderboard. */
function formatThru({ player, scoredHoleCount }: GroupStanding): string {
  if (scoredHoleCount === 0) return BLANK;
  return player.status === 'finished' && scoredHoleCount === 18 ? 'F' : String(scoredHoleCount);
}

export function StandingHeadings(): ReactElement {
  const styles = useStyles();
  const headings = [
    { title: 'Pos', style: styles.positionColumn },
    { title: 'Player', style: styles.playerColumn },
    { title: 'To par', style: styles.toParColumn },
    { title: 'Thru', style: styles.thruColumn },
  ];
  return (
    <Row aria-hidden gap="sm" style={styles.headings}>
      {headings.map(({ title, style }) => (
        <Text
          key={title}
          variant="micro"
          color="onSurfaceVariant"
          maxFontSizeMultiplier={1}
          style={style}
        >
          {title}
        </Text>
      ))}
    </Row>
  );
}

interface StandingRowProps {
  standing: Ranked<GroupStanding>;
  name: string;
  basis: ScoreBasis;
  isViewer: boolean;
}

export function StandingRow({ standing, name, basis, isViewer }: StandingRowProps): ReactElement {
  const styles = useStyles();
  const { entry, position } = standing;
  const { player, toPar, scoredHoleCount } = entry;
  const total = describeTotal(entry, basis);
  const spokenLabel =
    position === null
      ? `${name}, ${total}`
      : `${formatPosition(standing)}, ${name}, ${formatToPar(toPar)} thru ${scoredHoleCount}, ${total}`;

  return (
    <Row
      accessible
      role="listitem"
      aria-label={spokenLabel}
      gap="sm"
      style={[styles.row, isViewer && styles.viewerRow]}
    >
      <View style={[styles.position, position === 1 && styles.leadingPosition]}>
        <Text variant="figureTiny" color={position === 1 ? 'onGold' : 'onSurfaceVariant'}>
          {formatPosition(standing)}
        </Text>
      </View>
      <Avatar name={player.name} />
      <Column flex={1}>
        <Text variant="bodyStrong" numberOfLines={1}>
          {name}
        </Text>
        <Text variant="caption" color="onSurfaceVariant">
          {total}
        </Text>
      </Column>
      <Text
        variant="figure"
        color={toPar !== null && toPar < 0 ? 'underPar' : 'onSurface'}
        style={styles.toParColumn}
      >
        {formatToPar(toPar)}
      </Text>
      <Text variant="figureTiny" color="onSurfaceVariant" style={styles.thruColumn}>
        {formatThru(entry)}
      </Text>
    </Row>
  );
}

const POSITION_SIZE = 28;

const useStyles = createThemedStyles(({ colors }) => ({
  headings: { minHeight: 36, paddingHorizontal: spacing.md },
  row: { padding: spacing.md, borderTopWidth: sizes.hairline, borderColor: colors.outlineVariant },
  viewerRow: { backgroundColor: colors.primaryContainer },
  position: {
    width: POSITION_SIZE,
    height: POSITION_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  leadingPosition: { backgroundColor: colors.gold },
  positionColumn: { width: POSITION_SIZE, textAlign: 'center' },
  playerColumn: { flex: 1 },
  toParColumn: { minWidth: 52, textAlign: 'center' },
  thruColumn: { width: 32, textAlign: 'center' },
}));
