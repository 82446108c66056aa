import type { GuestInput } from './guestEdits';
import type { TeeSnapshot } from './types';
import { divideRoundingHalfUp } from '../arithmetic';
import { buildLayoutSnapshot, type RoundLayout } from '../course/roundSetup';
import { getDefaultTee, getTeeForGender, resolveTee } from '../course/tees';
import type { CourseScorecard, Tee } from '../course/types';

/** Drops the other fields of a round's or a player's setup. */
export function extractTeeSnapshot(setup: TeeSnapshot): TeeSnapshot {
  const { teeId, teeName, gender, card, rating, slope } = setup;
  return { teeId, teeName, gender, card, rating, slope };
}

export function buildTeeSnapshot(layout: RoundLayout): TeeSnapshot {
  const { id: teeId, name: teeName, gender } = layout.tee;
  return extractTeeSnapshot({ ...buildLayoutSnapshot(layout), teeId, teeName, gender });
}

export function resolveSnapshotTee(course: CourseScorecard, snapshot: TeeSnapshot): Tee {
  return resolveTee(course, {
    id: snapshot.teeId,
    name: snapshot.teeName,
    gender: snapshot.gender,
  });
}

/** The markers of `invitedTee`, rated for the gender of the tee that the invited golfer last played. */
export function adaptInvitedTee(
  invitedTee: TeeSnapshot,
  layout: Omit<RoundLayout, 'tee'>,
  preferredTeeId = invitedTee.teeId,
): TeeSnapshot {
  const { course } = layout;
  const { gender } = getDefaultTee(course, preferredTeeId);
  if (gender === invitedTee.gender) return invitedTee;

  const tee = getTeeForGender(course, resolveSnapshotTee(course, invitedTee), gender);
  return buildTeeSnapshot({ ...layout, tee });
}

/** Keeps the player's tee, and scales their course handicap to the number of holes in `layout`. */
export function fitPlayerToLayout<Player extends GuestInput>(
  player: Player,
  layout: Omit<RoundLayout, 'tee'>,
): Player {
  const tee = buildTeeSnapshot({ ...layout, tee: resolveSnapshotTee(layout.course, player.tee) });
  const courseHandicap =
    player.courseHandicap === null
      ? null
      : divideRoundingHalfUp(player.courseHandicap * tee.card.length, player.tee.card.length);
  return { ...player, tee, courseHandicap };
}
