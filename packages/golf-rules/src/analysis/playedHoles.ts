import type { CardHole, HoleScore, LocalDate, Round } from '../round/types';

/** What the golfer entered on one hole of one round, with that hole's figures. */
export interface PlayedHole extends CardHole, HoleScore {
  localDate: LocalDate;
}

/** The included holes that have an entry, in the order of `rounds` and from the last hole of each. */
export function listPlayedHoles(
  rounds: readonly Round[],
  isIncluded: (hole: CardHole) => boolean,
): PlayedHole[] {
  return rounds.flatMap(({ setup: { card, localDate }, holes }) =>
    card
      .filter(isIncluded)
      .flatMap((cardHole) => {
        const score = holes.find(({ holeNumber }) => holeNumber === cardHole.number);
        return score ? [{ ...cardHole, ...score, localDate }] : [];
      })
      .reverse(),
  );
}
