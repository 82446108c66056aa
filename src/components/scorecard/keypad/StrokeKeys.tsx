import { isHoleScored, LIMITS, TYPICAL_PAR, type HoleChanges } from '@tap-in/golf-rules';
import { useState, type ReactElement } from 'react';

import { Button, Sheet, Text } from '@/components/common';
import { formatCount } from '@/utils/formatNumbers';

import { formatScoreName } from '../scoreLabels';
import { EntryKey } from './EntryKey';
import type { HoleKeysProps } from './keyProps';
import { KeyRow } from './KeyRow';
import { listIntegers, NumberGrid } from './NumberGrid';
import { useDoubleTap } from './useDoubleTap';

const CLEARED_ENTRY: HoleChanges = {
  strokes: null,
  isPickedUp: false,
  putts: null,
  fairway: null,
  firstPuttBand: null,
};

/** Birdie to triple bogey in one tap. Every other score, and "Picked up", in two. */
export function StrokeKeys({ par, hole, onChange, onOpenPicker }: HoleKeysProps): ReactElement {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { registerTap, isSecondTap } = useDoubleTap();
  const basePar = par ?? TYPICAL_PAR;
  const commonScores = listIntegers({ min: basePar - 1, max: basePar + 3 });
  const isOtherSelected = isHoleScored(hole) && !commonScores.includes(hole.strokes ?? 0);

  function submitChanges(changes: HoleChanges): void {
    // The picker closes on the first tap of a double tap, so the second one hits a key under it.
    if (isSecondTap()) return;
    if (isPickerOpen) registerTap();
    setIsPickerOpen(false);
    onChange(changes);
  }

  function renderKey(strokes: number): ReactElement {
    const scoreName = par === null ? undefined : formatScoreName(strokes, par);
    const isSelected = hole.strokes === strokes;
    return (
      <EntryKey
        key={strokes}
        variant="score"
        label={String(strokes)}
        caption={scoreName}
        spokenLabel={[formatCount(strokes, 'stroke'), scoreName].filter(Boolean).join(', ')}
        isSelected={isSelected}
        onPress={() => submitChanges({ strokes: isSelected ? null : strokes })}
      />
    );
  }

  return (
    <>
      <KeyRow label="Score">
        {commonScores.map(renderKey)}
        <EntryKey
          variant="score"
          role="button"
          label={isOtherSelected ? String(hole.strokes ?? 'X') : '•••'}
          caption="Other"
          spokenLabel={
            isOtherSelected ? `Other score: ${hole.strokes ?? 'picked up'}` : 'Other score'
          }
          isSelected={isOtherSelected}
          onPress={() => {
            setIsPickerOpen(true);
            onOpenPicker?.();
          }}
        />
      </KeyRow>
      {isPickerOpen && (
        <Sheet title={`Score on hole ${hole.holeNumber}`} onClose={() => setIsPickerOpen(false)}>
          <NumberGrid label="Scores" range={LIMITS.strokes} renderKey={renderKey} />
          <KeyRow label="No score">
            <EntryKey
              variant="word"
              icon="hand-back-right-outline"
              label="Picked up"
              spokenLabel="Picked up"
              isSelected={hole.isPickedUp}
              onPress={() => submitChanges({ isPickedUp: !hole.isPickedUp })}
            />
          </KeyRow>
          <Text variant="caption" color="onSurfaceVariant" align="center">
            Picking up counts as your maximum for the hole.
          </Text>
          {isHoleScored(hole) && (
            <Button
              label="Clear this hole"
              variant="dangerText"
              onPress={() => submitChanges(CLEARED_ENTRY)}
            />
          )}
        </Sheet>
      )}
    </>
  );
}
