import type { RoundSummary } from '@tap-in/golf-rules';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, TapGuard, type ButtonProps } from '@/components/common';
import { DeleteRoundSheet } from '@/components/rounds/DeleteRoundSheet';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { postRoundToFeed } from '@/store/rounds/roundActions';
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

    return { label: 'Post round', onPress: handlePost };
  }

  return (
    <TapGuard resetKey={String(summary.isPosted)} style={styles.row}>
      <Button
        label="Delete"
        variant="dangerText"
        onPress={() => setIsConfirmingDeletion(true)}
        style={styles.deleteButton}
      />
      <Button {...getNextStep()} style={styles.nextStepButton} />
      {isConfirmingDeletion && (
        <DeleteRoundSheet
          roundId={roundId}
          stage="finished"
          onBeforeDelete={navigation.goBack}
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
