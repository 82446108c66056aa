import { useIsFocused } from '@react-navigation/native';
import { isRoundExpired, SAVED_ROUND_DAY_LIMIT, type Round } from '@tap-in/golf-rules';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import {
  Button,
  Card,
  Column,
  ConfirmSheet,
  IconButton,
  Notice,
  Row,
  Text,
} from '@/components/common';
import { describeRoundProgress } from '@/components/courses/describeRoundProgress';
import { CourseThumbnail } from '@/components/map/CourseThumbnail';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { deleteRound, resumeRound } from '@/store/rounds/roundActions';
import { selectActiveRound, selectSavedRounds } from '@/store/rounds/roundSelectors';
import { showSnackbar } from '@/store/snackbarSlice';
import { selectIsInForeground } from '@/store/sync/connectivity';
import { spacing } from '@/theme';
import { formatShortDate } from '@/utils/formatDates';
import { joinDetails } from '@/utils/formatText';

function ExpiryNotice({ round }: { round: Round }): ReactElement | null {
  const [mountedAt] = useState(() => Date.now());
  if (!isRoundExpired(round, mountedAt)) return null;
  return (
    <Notice
      icon="clock-alert-outline"
      tone="warning"
      message={`Started over ${SAVED_ROUND_DAY_LIMIT} days ago, so it won't count for handicap.`}
    />
  );
}

function SavedRoundCard({ round }: { round: Round }): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const isInForeground = useAppSelector(selectIsInForeground);
  const hasActiveRound = useAppSelector((state) => selectActiveRound(state) !== undefined);
  const [isDiscarding, setIsDiscarding] = useState(false);
  const { courseId, courseName, localDate } = round.setup;

  async function resumeSavedRound(): Promise<void> {
    if (!(await dispatch(resumeRound(round.id)))) return;
    if (hasActiveRound) dispatch(showSnackbar('Your other round is saved for later.'));
    navigation.navigate('HolePlay', { roundId: round.id });
  }

  return (
    <Card style={styles.card}>
      <Row gap="md">
        <CourseThumbnail courseId={courseId} />
        <Column flex={1}>
          <Text variant="captionStrong" color="primary">
            {joinDetails('Saved for later', formatShortDate(localDate))}
          </Text>
          <Text variant="bodyStrong" numberOfLines={2}>
            {courseName}
          </Text>
          <Text variant="caption" color="onSurfaceVariant">
            {describeRoundProgress(round)}
          </Text>
        </Column>
      </Row>
      {/* Play stays mounted for days, so the key reads the clock again on each return to it. */}
      <ExpiryNotice key={String(isFocused && isInForeground)} round={round} />
      <Row gap="sm">
        <Button
          label="Resume"
          icon="play"
          variant="tonal"
          isCompact
          onPress={resumeSavedRound}
          style={styles.resumeButton}
        />
        <IconButton
          icon="trash-can-outline"
          label={`Discard your round at ${courseName}`}
          color="onSurfaceVariant"
          onPress={() => setIsDiscarding(true)}
        />
      </Row>
      {isDiscarding && (
        <ConfirmSheet
          title="Discard this round?"
          message={`Your scores at ${courseName} will be deleted for good.`}
          confirmLabel="Discard round"
          isDestructive
          onConfirm={() => dispatch(deleteRound(round.id))}
          onClose={() => setIsDiscarding(false)}
        />
      )}
    </Card>
  );
}

export function SavedRounds(): ReactElement[] {
  return useAppSelector(selectSavedRounds).map((round) => (
    <SavedRoundCard key={round.id} round={round} />
  ));
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  resumeButton: { flex: 1 },
});
