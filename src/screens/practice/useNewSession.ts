import type { DrillIdentity, PracticeSession } from '@tap-in/golf-rules';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { useAppDispatch } from '@/store/hooks';
import { addPracticeSession } from '@/store/practice/practiceActions';
import { showSnackbar } from '@/store/snackbarSlice';

import { SUGGESTED_DRILLS, type DrillOption } from './drills';
import {
  createPracticeInput,
  usePracticeForm,
  type PracticeForm,
  type PracticeInput,
} from './usePracticeForm';

interface NewSession {
  form: PracticeForm;
  selectedDrill: DrillIdentity;
  hasUnsavedInput: boolean;
  saveSession: () => Promise<void>;
}

function createBlankInput({
  type,
  drill,
  puttDistanceFt,
}: Partial<DrillOption> = {}): PracticeInput {
  return createPracticeInput({ type, drill, puttDistanceFt });
}

/** The form of the next session. It starts on the drill of the latest one. */
export function useNewSession(
  sessions: readonly PracticeSession[],
  courseName: string | null,
): NewSession {
  const dispatch = useAppDispatch();
  // One id for each draft makes a double tap save one session.
  const [draftId, setDraftId] = useState(() => randomUUID());
  const form = usePracticeForm(createBlankInput(sessions[0] ?? SUGGESTED_DRILLS[0]));
  const [type, drill, isCustomDrill, ...enteredTexts] = useWatch({
    control: form.control,
    name: ['type', 'drill', 'isCustomDrill', 'successes', 'attempts', 'note'],
  });

  const saveSession = form.handleSubmit(async (entry) => {
    if (!(await dispatch(addPracticeSession({ ...entry, id: draftId, courseName })))) return;
    setDraftId(randomUUID());
    form.reset(createBlankInput(entry));
    Keyboard.dismiss();
    dispatch(showSnackbar(`Session saved: ${entry.successes} of ${entry.attempts}.`));
  });

  return {
    form,
    selectedDrill: { type, drill },
    hasUnsavedInput: enteredTexts.some(Boolean) || (isCustomDrill && drill !== ''),
    saveSession,
  };
}
