import { getHoleScore, type Round } from '@tap-in/golf-rules';
import { useState, type ReactElement } from 'react';

import { Button, IconButton } from '@/components/common';

import { MarkShotSheet } from './MarkShotSheet';

interface MarkShotButtonProps {
  round: Round;
  isIconOnly?: boolean;
}

export function MarkShotButton({ round, isIconOnly }: MarkShotButtonProps): ReactElement {
  // The sheet keeps its hole when play advances behind it.
  const [sheetHoleNumber, setSheetHoleNumber] = useState<number | null>(null);
  const shotCount = getHoleScore(round, round.progress.currentHole).shots.length;
  const buttonProps = {
    label: shotCount === 0 ? 'Mark shot' : `Mark shot ${shotCount + 1}`,
    icon: 'map-marker-plus',
    onPress: () => setSheetHoleNumber(round.progress.currentHole),
  } as const;

  return (
    <>
      {isIconOnly ? (
        <IconButton {...buttonProps} isOverlay />
      ) : (
        <Button {...buttonProps} variant="onBrand" isCompact />
      )}
      {sheetHoleNumber !== null && (
        <MarkShotSheet
          round={round}
          holeNumber={sheetHoleNumber}
          onClose={() => setSheetHoleNumber(null)}
        />
      )}
    </>
  );
}
