import { listDistinctDrills, type PracticeSession, type PracticeType } from '@tap-in/golf-rules';

import type { IconName } from '@/components/common';

const MAX_DRILL_OPTION_COUNT = 5;

export const PRACTICE_TYPE_DETAILS: Record<PracticeType, { label: string; icon: IconName }> = {
  range: { label: 'Range', icon: 'golf-tee' },
  putting: { label: 'Putting', icon: 'golf' },
  shortgame: { label: 'Short game', icon: 'bullseye-arrow' },
};

export type DrillOption = Pick<PracticeSession, 'type' | 'drill' | 'puttDistanceFt'>;

interface SuggestedDrill extends DrillOption {
  instructions: string;
}

function defineDrill(
  type: PracticeType,
  drill: string,
  instructions: string,
  puttDistanceFt: number | null = null,
): SuggestedDrill {
  return { type, drill, instructions, puttDistanceFt };
}

export const SUGGESTED_DRILLS = [
  defineDrill('range', 'Fairway finder', 'Drive between two markers 30 yards apart.'),
  defineDrill('range', 'Hit the green', 'Change club and target with every ball.'),
  defineDrill('range', 'Wedge ladder', 'Carry it 50, 75 and 100 yards, each within 10.'),
  defineDrill('putting', 'Around the clock', 'Circle the hole with balls and hole each one.', 3),
  defineDrill('putting', 'Gate drill', 'Roll it between two tees and into the hole.', 6),
  defineDrill('putting', 'Birdie range', 'Read a new line for every putt.', 12),
  defineDrill('shortgame', 'Up and down', 'One ball, a new lie each time. Get down in two.'),
  defineDrill('shortgame', 'Chip it close', 'Stop it within a putter length of the hole.'),
  defineDrill('shortgame', 'Bunker escape', 'Out of the sand and onto the green in one.'),
];

/** The recent drills of `type`, then the suggested ones. `sessions` are ordered newest first. */
export function listDrillOptions(
  sessions: readonly PracticeSession[],
  type: PracticeType,
): DrillOption[] {
  const options = [...sessions, ...SUGGESTED_DRILLS].filter((option) => option.type === type);
  return listDistinctDrills(options).slice(0, MAX_DRILL_OPTION_COUNT);
}
