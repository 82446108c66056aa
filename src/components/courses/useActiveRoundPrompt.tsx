import { useState, type ReactElement } from 'react';

import { Button, Column, ListRow, Sheet, TapGuard, Text } from '@/components/common';
import { CourseThumbnail } from '@/components/map/CourseThumbnail';
import { describeRoundProgress } from '@/components/rounds/roundLabels';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { deleteRound } from '@/store/rounds/roundActions';
import { selectActiveRound } from '@/store/rounds/roundSelectors';

/** Dispatches `startRound`, which saves the active round for later. Resolves to whether it started. */
type StartCallback = () => Promise<boolean>;

interface ActiveRoundPrompt {
  /** Calls `onStart` at once, or after the golfer has chosen to save or discard the active round. */
  confirmStart: (onStart: StartCallback) => void;
  /** Render this in the screen. */
  promptSheet: ReactElement | null;
}

/**
 * The save-or-discard prompt. The active round is discarded only after the new one has started.
 * A second tap that finds `newRoundId` already active does not prompt.
 */
export function useActiveRoundPrompt(newRoundId?: string): ActiveRoundPrompt {
  const dispatch = useAppDispatch();
  const activeRound = useAppSelector(selectActiveRound);
  const [pendingStart, setPendingStart] = useState<{ onStart: StartCallback } | null>(null);
  const otherRound = activeRound?.id === newRoundId ? undefined : activeRound;

  function confirmStart(onStart: StartCallback): void {
    if (otherRound) setPendingStart({ onStart });
    else void onStart();
  }

  if (!pendingStart || !otherRound) return { confirmStart, promptSheet: null };

  const saveAndStart = (): Promise<boolean> => {
    setPendingStart(null);
    return pendingStart.onStart();
  };
  const discardAndStart = async (): Promise<void> => {
    if (await saveAndStart()) await dispatch(deleteRound(otherRound.id));
  };

  const promptSheet = (
    <Sheet
      title="You have a round in progress"
      onClose={() => setPendingStart(null)}
      footer={
        // The second tap of a double tap on Tee off would otherwise press Discard.
        <TapGuard>
          <Column gap="sm">
            <Button label="Save it for later" onPress={saveAndStart} />
            <Button label="Discard it" variant="dangerText" onPress={discardAndStart} />
          </Column>
        </TapGuard>
      }
    >
      <ListRow
        leading={<CourseThumbnail courseId={otherRound.setup.courseId} />}
        title={otherRound.setup.courseName}
        subtitle={describeRoundProgress(otherRound)}
      />
      <Text variant="bodyLarge" color="onSurfaceVariant">
        Save it to finish another time, or discard it and its scores for good.
      </Text>
    </Sheet>
  );
  return { confirmStart, promptSheet };
}
