import {
  HANDICAP_WINDOW_SIZE,
  MAX_HANDICAP_INDEX,
  MIN_DIFFERENTIAL_COUNT,
  type HandicapEntry,
  type IndexChange,
  type IndexRule,
  type RoundSummary,
} from '@tap-in/golf-rules';

import type { IconName } from '@/components/common';
import type { Tone } from '@/components/common/tones';
import { formatShortDate } from '@/utils/formatDates';
import { formatHandicapIndex } from '@/utils/formatGolf';
import { formatDecimal } from '@/utils/formatNumbers';

import { describeAdjustment, EXCLUSION_TEXT } from './handicapText';

function describeIndexRule(rule: IndexRule): string {
  const basis = rule.usedCount === 1 ? 'best one' : `average of your best ${rule.usedCount}`;
  return basis + describeAdjustment(rule);
}

function describeEntry({ differential, localDate }: HandicapEntry): string {
  return `${formatDecimal(differential)} from ${formatShortDate(localDate)}`;
}

function describeDifferential({ rounds, differential }: HandicapEntry): string {
  const subject = rounds.length === 2 ? 'Two-nine differential' : 'Differential';
  return `${subject} ${formatDecimal(differential)}`;
}

function describeRank(change: IndexChange, { usedCount }: IndexRule): string {
  const { entry, countedEntries, isLatest } = change;
  if (entry.indexBefore === null) return 'is in the books';
  if (!countedEntries.includes(entry)) {
    return usedCount === 1 ? "didn't beat your best" : `missed your best ${usedCount}`;
  }
  const rank = usedCount === 1 ? 'your best' : `one of your best ${usedCount}`;
  return `${isLatest ? 'is now' : 'became'} ${rank}`;
}

/** One sentence for each cause of the change, other than the round's own differential. */
function describeCauses(change: IndexChange, rule: IndexRule): string {
  const { entry, droppedEntry, displacedEntry, promotedEntry, differentialCount } = change;
  return [
    displacedEntry && `It replaced the ${describeEntry(displacedEntry)}.`,
    droppedEntry &&
      `The ${describeEntry(droppedEntry)} dropped out of your last ${HANDICAP_WINDOW_SIZE}.`,
    droppedEntry && promotedEntry && `The ${describeEntry(promotedEntry)} took its place.`,
    change.hasRuleChanged &&
      `With ${differentialCount} scores, your index is the ${describeIndexRule(rule)}.`,
    entry.indexAfter === MAX_HANDICAP_INDEX &&
      `An index goes no higher than ${formatHandicapIndex(MAX_HANDICAP_INDEX)}.`,
  ]
    .filter(Boolean)
    .join(' ');
}

interface IndexEffect {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
  /** Continues `message` where there is room. */
  causes?: string;
}

export const UNRATED_NOTICE: IndexEffect = {
  icon: 'pencil-plus-outline',
  tone: 'warning',
  title: 'This round needs a rating',
  message: EXCLUSION_TEXT.unrated.explanation,
};

function describeMovement(before: number | null, after: number): Omit<IndexEffect, 'message'> {
  const afterText = formatHandicapIndex(after);
  if (before === null) {
    return { icon: 'flag-checkered', tone: 'primary', title: `Your first index: ${afterText}` };
  }
  if (before === after) {
    return { icon: 'trending-neutral', tone: 'neutral', title: `Index stays at ${afterText}` };
  }
  const title = `Index ${formatHandicapIndex(before)} → ${afterText}`;
  return after < before
    ? { icon: 'trending-down', tone: 'primary', title }
    : { icon: 'trending-up', tone: 'neutral', title };
}

/** What a finished round did to the index, and why. `change` is `null` for a round outside the record. */
export function describeIndexEffect(round: RoundSummary, change: IndexChange | null): IndexEffect {
  if (round.exclusionReason === 'unrated') return UNRATED_NOTICE;
  if (round.exclusionReason !== null) {
    const message = EXCLUSION_TEXT[round.exclusionReason].explanation;
    return { icon: 'minus-circle-outline', tone: 'neutral', title: 'Not in your index', message };
  }
  if (!change) {
    return {
      icon: 'circle-half-full',
      tone: 'primary',
      title: 'Waiting for another nine',
      message: `Nine-hole differential ${formatDecimal(round.differential)}. It counts together with your next nine.`,
    };
  }

  const { entry, rule, differentialCount } = change;
  if (rule === null || entry.indexAfter === null) {
    return {
      icon: 'flag-outline',
      tone: 'primary',
      title: describeDifferential(entry),
      message: `Score ${differentialCount} of the ${MIN_DIFFERENTIAL_COUNT} that make your first index.`,
    };
  }
  return {
    ...describeMovement(entry.indexBefore, entry.indexAfter),
    message: `${describeDifferential(entry)} ${describeRank(change, rule)}.`,
    causes: describeCauses(change, rule),
  };
}
