import type { NewRoundSetup, Round } from '@tap-in/golf-rules';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { Button, Column, DetailLayout, DiscardGuard, Row } from '@/components/common';
import { RoundLoader } from '@/components/rounds/RoundLoader';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useExitAfterSave } from '@/hooks/useExitAfterSave';
import type { ScreenProps } from '@/navigation/routes';
import { useAppDispatch } from '@/store/hooks';
import { addPastScore, updateRoundSetup } from '@/store/rounds/roundActions';

import { AddedScoreNotice } from './pastScore/AddedScoreNotice';
import { PastScoreFields } from './pastScore/PastScoreFields';
import { usePastScoreForm } from './pastScore/usePastScoreForm';

/** Stays open after each score, with its course, tee and date, for the next one. */
function NewPastScore(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  // One id for each draft makes a double tap add one score.
  const [draftId, setDraftId] = useState(() => randomUUID());
  const [addedRoundId, setAddedRoundId] = useState<string | null>(null);
  const form = usePastScoreForm();

  async function addScore(setup: NewRoundSetup): Promise<void> {
    if (!(await dispatch(addPastScore(draftId, setup)))) return;
    setAddedRoundId(draftId);
    setDraftId(randomUUID());
    form.clearTotal();
    Keyboard.dismiss();
  }

  return (
    <DetailLayout
      title="Add a past score"
      footer={
        form.setup && (
          <>
            {addedRoundId !== null && <AddedScoreNotice roundId={addedRoundId} />}
            <Row gap="md">
              {addedRoundId !== null && (
                <Column flex={1}>
                  <Button label="Done" variant="outlined" onPress={navigation.goBack} />
                </Column>
              )}
              <Column flex={2}>
                <Button label="Add score" onPress={() => form.submitForm(addScore)} />
              </Column>
            </Row>
          </>
        )
      }
    >
      <PastScoreFields form={form} />
      <DiscardGuard hasUnsavedInput={form.totalText !== ''} />
    </DetailLayout>
  );
}

function PastScoreEditor({ round }: { round: Round }): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const form = usePastScoreForm(round.setup);
  const { isSaved, scheduleExit } = useExitAfterSave();

  async function saveChanges(setup: NewRoundSetup): Promise<void> {
    if (await dispatch(updateRoundSetup(round.id, setup))) scheduleExit(navigation.goBack);
  }

  return (
    <DetailLayout
      title="Edit past score"
      footer={<Button label="Save changes" onPress={() => form.submitForm(saveChanges)} />}
    >
      <PastScoreFields form={form} />
      <DiscardGuard hasUnsavedInput={form.isDirty && !isSaved} />
    </DetailLayout>
  );
}

export function AddPastScoreScreen({ route }: ScreenProps<'AddPastScore'>): ReactElement {
  if (!route.params) return <NewPastScore />;
  return (
    <RoundLoader roundId={route.params.roundId}>
      {(round) => <PastScoreEditor round={round} />}
    </RoundLoader>
  );
}
