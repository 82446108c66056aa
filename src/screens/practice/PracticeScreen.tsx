import type { PracticeSession } from '@tap-in/golf-rules';
import { useState, type ReactElement } from 'react';

import {
  Button,
  DetailLayout,
  DiscardGuard,
  ListLayout,
  LoadingSkeleton,
  Notice,
  SectionHeader,
} from '@/components/common';
import type { ScreenProps } from '@/navigation/routes';
import { useAppSelector } from '@/store/hooks';
import { useListPracticeSessionsQuery } from '@/store/practice/practiceQueries';
import { selectIsRestoring } from '@/store/sync/syncSlice';

import { DrillTrendCard } from './DrillTrendCard';
import { PracticeFields } from './PracticeFields';
import { SessionRow } from './SessionRow';
import { SessionSheet } from './SessionSheet';
import { useNewSession } from './useNewSession';

function EmptyHistory(): ReactElement {
  const isRestoring = useAppSelector(selectIsRestoring);
  if (isRestoring) return <LoadingSkeleton />;
  return (
    <Notice
      icon="chart-timeline-variant"
      tone="neutral"
      title="No sessions yet"
      message="Save one, and each drill gets its success rate over time."
    />
  );
}

interface PracticeLogProps {
  sessions: readonly PracticeSession[];
  courseName?: string;
}

function PracticeLog({ sessions, courseName }: PracticeLogProps): ReactElement {
  const newSession = useNewSession(sessions, courseName ?? null);
  const [openSessionId, setOpenSessionId] = useState<string | null>(null);
  const openSession = sessions.find(({ id }) => id === openSessionId);

  return (
    <>
      <ListLayout
        title="Practice"
        subtitle={courseName}
        items={sessions}
        getKey={({ id }) => id}
        renderItem={(session) => (
          <SessionRow session={session} onPress={() => setOpenSessionId(session.id)} />
        )}
        emptyState={<EmptyHistory />}
        footer={
          <Button
            label="Save session"
            isDisabled={!newSession.hasUnsavedInput}
            onPress={newSession.saveSession}
          />
        }
      >
        <PracticeFields form={newSession.form} sessions={sessions} />
        <SectionHeader title="History" />
        <DrillTrendCard drill={newSession.selectedDrill} sessions={sessions} />
      </ListLayout>
      <DiscardGuard hasUnsavedInput={newSession.hasUnsavedInput} />
      {openSession && (
        <SessionSheet
          session={openSession}
          sessions={sessions}
          onClose={() => setOpenSessionId(null)}
        />
      )}
    </>
  );
}

export function PracticeScreen({ route }: ScreenProps<'Practice'>): ReactElement {
  const query = useListPracticeSessionsQuery();
  if (!query.data) return <DetailLayout title="Practice" query={query} />;
  return <PracticeLog sessions={query.data} courseName={route.params?.courseName} />;
}
