import type { HoleFigureName } from './courseChanges';
import { listCardHoles } from './holeFigures';
import type { CourseScorecard, HoleEdit, Tee } from './types';

export type HoleFigures = Pick<HoleEdit, HoleFigureName>;

/** An omitted figure keeps its stored correction, and `null` removes it. */
export type HoleCorrection = Pick<HoleEdit, 'teeId' | 'holeNumber'> & Partial<HoleFigures>;

export interface EditedCard {
  /** Indexed by hole number − 1. */
  holes: HoleFigures[];
  /** Whether par and stroke index change for one tee instead of the course. Yards always belong to the tee. */
  isForTeeOnly: boolean;
}

const TEE_OVERRIDE_FIELDS = { par: 'holePars', strokeIndex: 'holeStrokeIndexes' } as const;

/** The figures of `editedCard` that differ from the card of `tee`. The others keep following the catalog. */
export function listHoleCorrections(
  course: CourseScorecard,
  tee: Tee,
  editedCard: EditedCard,
): HoleCorrection[] {
  return listCardHoles(course, tee).flatMap((hole, index) => {
    const editedHole = editedCard.holes[index] ?? hole;
    const courseFigures: Partial<HoleFigures> = {};
    const teeFigures: Partial<HoleFigures> = {};

    if (editedHole.yards !== hole.yards) teeFigures.yards = editedHole.yards;
    for (const name of ['par', 'strokeIndex'] as const) {
      if (editedHole[name] === hole[name]) continue;
      const hasTeeOverride = Boolean(tee[TEE_OVERRIDE_FIELDS[name]][index]);
      // Clearing a figure removes the correction that supplied it.
      const isTeeFigure = editedHole[name] === null ? hasTeeOverride : editedCard.isForTeeOnly;
      if (isTeeFigure) {
        teeFigures[name] = editedHole[name];
      } else {
        courseFigures[name] = editedHole[name];
        // The override would hide the course's new figure.
        if (hasTeeOverride) teeFigures[name] = null;
      }
    }

    return [
      { teeId: null, figures: courseFigures },
      { teeId: tee.id, figures: teeFigures },
    ]
      .filter(({ figures }) => Object.keys(figures).length > 0)
      .map(({ teeId, figures }) => ({ teeId, holeNumber: hole.number, ...figures }));
  });
}
