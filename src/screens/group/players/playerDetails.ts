import {
  calculateRoundCourseHandicap,
  extractTeeSnapshot,
  type GroupPlayer,
  type PlayerStatus,
} from '@tap-in/golf-rules';

import type { PlayerInput } from '@/store/groups/ownerActions';

const STATUS_LABELS: Record<PlayerStatus, string> = {
  invited: 'Invited',
  declined: 'Declined',
  playing: 'Playing',
  finished: 'Finished',
  left: 'Left',
};

export function getStatusLabel({ userId, status }: Pick<GroupPlayer, 'userId' | 'status'>): string {
  return userId === null ? 'Guest' : STATUS_LABELS[status];
}

export function convertToPlayerInput({ slot, userId, name, setup }: GroupPlayer): PlayerInput {
  const courseHandicap = calculateRoundCourseHandicap(setup);
  return { slot, userId, name, courseHandicap, tee: extractTeeSnapshot(setup) };
}
