import {
  buildLayoutSnapshot,
  isPresent,
  resolveTee,
  type RoundLayout,
  type Tee,
} from '@tap-in/golf-rules';
import type { ReactElement } from 'react';

import { Notice } from '@/components/common';
import { useAppNavigation } from '@/hooks/useAppNavigation';

const MISSING_PAR_TEXT = {
  title: "We'll ask for par as you play",
  message: 'Or fill in the scorecard now.',
};
const MENS_FIGURES_TEXT = {
  title: 'Check par and stroke index',
  message: "We have the men's. Correct them if your card differs.",
};

function hasInheritedMensFigures({ gender, holePars, holeStrokeIndexes }: Tee): boolean {
  return gender === 'women' && ![...holePars, ...holeStrokeIndexes].some(isPresent);
}

/** Offers the scorecard editor when pars are missing, or when a women's tee still has the men's figures. */
export function CardNotice({ layout }: { layout: RoundLayout }): ReactElement | null {
  const navigation = useAppNavigation();
  const { course, tee, secondNine, secondTee } = layout;
  const playedTees = [
    { courseId: course.id, tee },
    secondNine && { courseId: secondNine.id, tee: secondTee ?? resolveTee(secondNine, tee) },
  ].filter(isPresent);
  const holeWithoutPar = buildLayoutSnapshot(layout).card.find(({ par }) => par === null);
  const target = playedTees.find((played) =>
    holeWithoutPar
      ? played.courseId === holeWithoutPar.courseId
      : hasInheritedMensFigures(played.tee),
  );
  if (!target) return null;

  return (
    <Notice
      icon="table-edit"
      {...(holeWithoutPar ? MISSING_PAR_TEXT : MENS_FIGURES_TEXT)}
      onPress={() =>
        navigation.navigate('CourseCardEditor', { courseId: target.courseId, teeId: target.tee.id })
      }
    />
  );
}
