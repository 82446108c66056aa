import type { PracticeSession } from '@tap-in/golf-rules';
import { useState, type ReactElement } from 'react';

import { Button, Column, ConfirmSheet, Notice, Row, Sheet } from '@/components/common';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppDispatch } from '@/store/hooks';
import { deletePracticeSession } from '@/store/practice/practiceActions';

import { PRACTICE_TYPE_DETAILS } from './drills';
import { DrillTrendCard } from './DrillTrendCard';
import { SessionRow } from './SessionRow';

interface SessionSheetProps {
  session: PracticeSession;
  sessions: readonly PracticeSession[];
  onClose: () => void;
}

export function SessionSheet({ session, sessions, onClose }: SessionSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  function openEditor(): void {
    onClose();
    navigation.navigate('EditPractice', { sessionId: session.id });
  }

  if (isConfirmingDeletion) {
    return (
      <ConfirmSheet
        title="Delete this session?"
        message="It leaves your history and the drill's success rate. This can't be undone."
        confirmLabel="Delete session"
        isDestructive
        onConfirm={() => dispatch(deletePracticeSession(session))}
        onClose={onClose}
      />
    );
  }

  return (
    <Sheet
      title={`${PRACTICE_TYPE_DETAILS[session.type].label} session`}
      subtitle={session.courseName ?? undefined}
      onClose={onClose}
      footer={
        <Row gap="md">
          <Button
            label="Delete"
            variant="dangerText"
            onPress={() => setIsConfirmingDeletion(true)}
          />
          <Column flex={1}>
            <Button label="Edit session" onPress={openEditor} />
          </Column>
        </Row>
      }
    >
      <SessionRow session={session} />
      {session.note !== '' && (
        <Notice icon="pencil-outline" tone="neutral" message={session.note} />
      )}
      <DrillTrendCard drill={session} sessions={sessions} />
    </Sheet>
  );
}
