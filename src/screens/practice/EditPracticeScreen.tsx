import type { PracticeSession } from '@tap-in/golf-rules';
import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';

import { Button, DetailLayout, DiscardGuard, EmptyState } from '@/components/common';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useExitAfterSave } from '@/hooks/useExitAfterSave';
import type { ScreenProps } from '@/navigation/routes';
import { useAppDispatch } from '@/store/hooks';
import { savePracticeSession } from '@/store/practice/practiceActions';
import { useListPracticeSessionsQuery } from '@/store/practice/practiceQueries';
import { formatWeekdayDate } from '@/utils/formatDates';

import { PracticeFields } from './PracticeFields';
import { createPracticeInput, usePracticeForm } from './usePracticeForm';

const TITLE = 'Edit session';

interface SessionEditorProps {
  session: PracticeSession;
  sessions: readonly PracticeSession[];
}

function SessionEditor({ session, sessions }: SessionEditorProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const form = usePracticeForm(createPracticeInput(session));
  const { isDirty } = useFormState({ control: form.control });
  const { isSaved, scheduleExit } = useExitAfterSave();
  const saveChanges = form.handleSubmit(async (entry) => {
    if (await dispatch(savePracticeSession(session, entry))) scheduleExit(navigation.goBack);
  });

  return (
    <DetailLayout
      title={TITLE}
      subtitle={formatWeekdayDate(session.localDate)}
      footer={<Button label="Save changes" onPress={saveChanges} />}
    >
      <PracticeFields form={form} sessions={[session, ...sessions]} />
      <DiscardGuard hasUnsavedInput={isDirty && !isSaved} />
    </DetailLayout>
  );
}

export function EditPracticeScreen({ route }: ScreenProps<'EditPractice'>): ReactElement {
  const query = useListPracticeSessionsQuery();
  const session = query.data?.find(({ id }) => id === route.params.sessionId);

  if (query.data && session) return <SessionEditor session={session} sessions={query.data} />;
  return (
    <DetailLayout title={TITLE} query={query}>
      {query.data && (
        <EmptyState
          icon="delete-outline"
          title="This session was deleted"
          message="It is no longer in your practice history."
        />
      )}
    </DetailLayout>
  );
}
