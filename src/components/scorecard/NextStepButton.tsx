import type { ReactElement } from 'react';

import { Button } from '@/components/common';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppDispatch } from '@/store/hooks';
import { finishRoundAsScored, setCurrentHole } from '@/store/rounds/roundActions';

/** Returns the function that leaves a card for one of its holes on Hole play. */
export function useHoleNavigation(roundId: string): (holeNumber: number) => void {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();

  return (holeNumber) => {
    void dispatch(setCurrentHole(roundId, holeNumber));
    navigation.popTo('HolePlay', { roundId });
  };
}

interface NextStepButtonProps {
  roundId: string;
  /** `null` when every hole has a score. */
  nextHole: number | null;
  isCompact?: boolean;
}

/** The main action beside the card of an open round. */
export function NextStepButton({
  roundId,
  nextHole,
  isCompact,
}: NextStepButtonProps): ReactElement {
  const dispatch = useAppDispatch();
  const openHole = useHoleNavigation(roundId);

  return nextHole === null ? (
    <Button
      label="Finish round"
      icon="flag-checkered"
      isCompact={isCompact}
      onPress={() => void dispatch(finishRoundAsScored(roundId))}
    />
  ) : (
    <Button
      label={`Score hole ${nextHole}`}
      isCompact={isCompact}
      onPress={() => openHole(nextHole)}
    />
  );
}
