import type { HandicapEntry, RoundSummary } from '@tap-in/golf-rules';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Badge, Column, FigureChip, Text, Touchable } from '@/components/common';
import { EXCLUSION_TEXT, getEntryTitle } from '@/components/handicap/handicapText';
import { formatHolesPlayed } from '@/components/rounds/roundLabels';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { spacing } from '@/theme';
import { formatShortDate } from '@/utils/formatDates';
import { formatRatingAndSlope } from '@/utils/formatGolf';
import { formatDecimal, formatInteger } from '@/utils/formatNumbers';
import { joinDetails } from '@/utils/formatText';

interface RecordRowProps {
  roundId: string;
  title: string;
  details: string;
  badge?: ReactElement | false;
  remark?: string | false;
  differential?: number | null;
  isCounted?: boolean;
}

function RecordRow({
  roundId,
  title,
  details,
  badge,
  remark,
  differential = null,
  isCounted,
}: RecordRowProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Touchable onPress={() => navigation.push('HandicapRound', { roundId })} style={styles.row}>
      <Column flex={1} style={styles.text}>
        <Text variant="bodyStrong" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="caption" color="onSurfaceVariant">
          {details}
        </Text>
        {remark ? (
          <Text variant="captionStrong" color="onGoldContainer">
            {remark}
          </Text>
        ) : null}
      </Column>
      {badge}
      {differential !== null && (
        <FigureChip
          figure={formatDecimal(differential)}
          caption={isCounted ? 'Counts' : undefined}
          isPlain={!isCounted}
        />
      )}
    </Touchable>
  );
}

function describeRatedRound(round: RoundSummary): string {
  return joinDetails(
    formatShortDate(round.localDate),
    formatInteger(round.adjustedGross),
    formatRatingAndSlope(round),
  );
}

interface EntryRowProps {
  entry: HandicapEntry;
  isNextToDropOut?: boolean;
}

export function EntryRow({ entry, isNextToDropOut }: EntryRowProps): ReactElement {
  const [firstRound, secondNine] = entry.rounds;
  const details = secondNine
    ? joinDetails(
        formatShortDate(entry.localDate),
        `${firstRound.adjustedGross} + ${secondNine.adjustedGross}`,
      )
    : describeRatedRound(firstRound);

  return (
    <RecordRow
      roundId={(secondNine ?? firstRound).id}
      title={getEntryTitle(entry)}
      details={details}
      isCounted={entry.isCounted}
      remark={isNextToDropOut && 'Drops out with your next score'}
      differential={entry.differential}
    />
  );
}

interface NineRowProps extends Pick<RecordRowProps, 'badge' | 'remark' | 'differential'> {
  nine: RoundSummary;
}

export function NineRow({ nine, ...rowProps }: NineRowProps): ReactElement {
  return (
    <RecordRow
      {...rowProps}
      roundId={nine.id}
      title={nine.courseName}
      details={describeRatedRound(nine)}
    />
  );
}

export function ExcludedRoundRow({ round }: { round: RoundSummary }): ReactElement {
  const { exclusionReason } = round;
  return (
    <RecordRow
      roundId={round.id}
      title={round.courseName}
      details={joinDetails(
        formatShortDate(round.localDate),
        formatInteger(round.gross),
        formatHolesPlayed(round),
      )}
      badge={
        exclusionReason !== null && (
          <Badge
            tone={exclusionReason === 'unrated' ? 'warning' : 'neutral'}
            label={EXCLUSION_TEXT[exclusionReason].label}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { paddingVertical: spacing.md },
});
