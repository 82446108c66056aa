import type { Round } from '@tap-in/golf-rules';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Card, Column, IconButton, Row, Text } from '@/components/common';
import { CourseThumbnail } from '@/components/map/CourseThumbnail';
import { DeleteRoundSheet } from '@/components/rounds/DeleteRoundSheet';
import { describeRoundProgress } from '@/components/rounds/roundLabels';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { resumeRound } from '@/store/rounds/roundActions';
import { selectActiveRound, selectSavedRounds } from '@/store/rounds/roundSelectors';
import { showSnackbar } from '@/store/snackbarSlice';
import { spacing } from '@/theme';
import { formatShortDate } from '@/utils/formatDates';
import { joinDetails } from '@/utils/formatText';

import { ExpiryNotice } from './ExpiryNotice';

function SavedRoundCard({ round }: { round: Round }): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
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
      <ExpiryNotice round={round} />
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
        <DeleteRoundSheet roundId={round.id} stage="open" onClose={() => setIsDiscarding(false)} />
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
