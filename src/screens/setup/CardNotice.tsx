import {
  calculateTotalPar,
  isPresent,
  type CardHole,
  type CourseCard,
  type Tee,
} from '@tap-in/golf-rules';
import type { ReactElement } from 'react';

import { Notice } from '@/components/common';
import { useAppNavigation } from '@/hooks/useAppNavigation';

interface CardNoticeProps {
  course: CourseCard;
  tee: Tee;
  card: CardHole[];
}

/** Offers the scorecard editor when pars are missing, or when a women's tee still has the men's figures. */
export function CardNotice({ course, tee, card }: CardNoticeProps): ReactElement | null {
  const navigation = useAppNavigation();
  const courseId = card.find(({ par }) => par === null)?.courseId ?? course.id;
  const openEditor = (): void =>
    navigation.navigate('CourseCardEditor', { courseId, teeId: tee.id });
  const hasOwnFigures = [...tee.holePars, ...tee.holeStrokeIndexes].some(isPresent);

  if (calculateTotalPar(card) === null) {
    return (
      <Notice
        icon="table-edit"
        title="We'll ask for par as you play"
        message="Or fill in the scorecard now."
        onPress={openEditor}
      />
    );
  }
  if (tee.gender === 'men' || hasOwnFigures) return null;
  return (
    <Notice
      icon="table-edit"
      title="Check par and stroke index"
      message="We have the men's. Correct them if your card differs."
      onPress={openEditor}
    />
  );
}
