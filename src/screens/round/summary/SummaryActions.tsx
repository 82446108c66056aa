import type { RoundSummary } from '@tap-in/golf-rules';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, ConfirmSheet, TapGuard, type ButtonProps } from '@/components/common';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { deleteRound, postRoundToFeed } from '@/store/rounds/roundActions';
import { showSnackbar } from '@/store/snackbarSlice';
import { selectIsOnline } from '@/store/sync/connectivity';
import { spacing } from '@/theme';

/** Delete, and the next step. Post sits where Finish was, so a double tap on Finish must not reach it. */
export function SummaryActions({ summary }: { summary: RoundSummary }): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const isOnline = useAppSelector(selectIsOnline);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const roundId = summary.id;

  async function handlePost(): Promise<void> {
    const message = isOnline ? 'Round posted.' : "This round will post when you're back online.";
    if (await dispatch(postRoundToFeed(roundId))) dispatch(showSnackbar(message));
  }

  async function handleDelete(): Promise<void> {
    navigation.goBack();
    if (await dispatch(deleteRound(roundId))) dispatch(showSnackbar('Round deleted.'));
  }

  function getNextStep(): ButtonProps {
    if (summary.isPastScore) {
      return {
        label: 'Edit score',
        onPress: () => navigation.navigate('AddPastScore', { roundId }),
      };
    }
    if (summary.isPosted || summary.visibility === 'private') {
      return { label: 'Done', onPress: navigation.goBack };
    }
    const icon = summary.visibility === 'public' ? 'earth' : 'account-group';
    return { label: 'Post round', icon, onPress: handlePost };
  }

  const nextStep = getNextStep();
  return (
    <TapGuard resetKey={nextStep.label} style={styles.row}>
      <Button
        label="Delete"
        variant="dangerText"
        onPress={() => setIsConfirmingDeletion(true)}
        style={styles.deleteButton}
      />
      <Button {...nextStep} style={styles.nextStepButton} />
      {isConfirmingDeletion && (
        <ConfirmSheet
          title="Delete this round?"
          message="It will be removed from your index, stats, feeds and leaderboards. This can't be undone."
          confirmLabel="Delete round"
          isDestructive
          onConfirm={handleDelete}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
    </TapGuard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  deleteButton: { paddingHorizontal: spacing.xl },
  nextStepButton: { flex: 1 },
});
