import type { Course } from '@tap-in/course-catalog';
import { buildLayoutSnapshot, fitPlayerToLayout, sortBySlot } from '@tap-in/golf-rules';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';

import { Button, DetailLayout, DiscardGuard } from '@/components/common';
import { CourseLoader } from '@/components/courses/CourseLoader';
import { useRoundStart } from '@/components/courses/useRoundStart';
import type { ScreenProps } from '@/navigation/routes';
import { startGroupRound, type PlayerInput } from '@/store/groups/ownerActions';
import { useAppSelector } from '@/store/hooks';
import { selectActiveRound } from '@/store/rounds/roundSelectors';

import { SetupPlayers } from './players/SetupPlayers';
import { SetupFields } from '../setup/SetupFields';
import { useRoundChoices } from '../setup/useRoundChoices';

function GroupSetup({ course, teeId }: { course: Course; teeId?: string }): ReactElement {
  const state = useRoundChoices(course, { teeId });
  const { requestStartWith, promptSheet } = useRoundStart();
  const [groupId] = useState(() => randomUUID());
  const [enteredPlayers, setEnteredPlayers] = useState<PlayerInput[]>([]);
  const isStarted = useAppSelector(selectActiveRound)?.setup.groupId === groupId;
  const { choices } = state;
  const players = sortBySlot(enteredPlayers).map((player) => fitPlayerToLayout(player, choices));

  function listPlayersExcept(slot: number): PlayerInput[] {
    return enteredPlayers.filter((player) => player.slot !== slot);
  }

  return (
    <DetailLayout
      title="Group round"
      subtitle={buildLayoutSnapshot(choices).courseName}
      footer={
        <Button
          label={players.length === 0 ? 'Add a player to tee off' : 'Tee off'}
          isDisabled={players.length === 0}
          onPress={() =>
            requestStartWith((roundId) => startGroupRound(roundId, { groupId, choices, players }))
          }
        />
      }
    >
      <SetupPlayers
        choices={choices}
        players={players}
        onSave={(player) => setEnteredPlayers([...listPlayersExcept(player.slot), player])}
        onRemove={(slot) => setEnteredPlayers(listPlayersExcept(slot))}
      />
      <SetupFields course={course} {...state} />
      <DiscardGuard hasUnsavedInput={players.length > 0 && !isStarted} />
      {promptSheet}
    </DetailLayout>
  );
}

export function GroupSetupScreen({ route }: ScreenProps<'GroupSetup'>): ReactElement {
  const { courseId, teeId } = route.params;
  return (
    <CourseLoader courseId={courseId} title="Group round">
      {(course) => <GroupSetup key={course.id} course={course} teeId={teeId} />}
    </CourseLoader>
  );
}
