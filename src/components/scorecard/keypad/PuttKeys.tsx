import { LIMITS } from '@tap-in/golf-rules';
import { useState, type ReactElement } from 'react';

import { Sheet } from '@/components/common';
import { formatCount } from '@/utils/formatNumbers';

import { EntryKey } from './EntryKey';
import type { HoleKeysProps } from './keyProps';
import { KeyRow } from './KeyRow';
import { listIntegers, NumberGrid } from './NumberGrid';

const MIN_PICKER_PUTTS = 4;

export function PuttKeys({
  hole,
  onChange,
  onOpenPicker,
  labelPrefix,
}: HoleKeysProps): ReactElement {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const maxPutts = hole.strokes ?? LIMITS.strokes.max;
  const isPickerValueSelected = hole.putts !== null && hole.putts >= MIN_PICKER_PUTTS;

  function renderKey(putts: number): ReactElement {
    const isSelected = hole.putts === putts;
    return (
      <EntryKey
        key={putts}
        variant="number"
        label={String(putts)}
        spokenLabel={formatCount(putts, 'putt')}
        isSelected={isSelected}
        isDisabled={hole.isPickedUp || putts > maxPutts}
        onPress={() => {
          setIsPickerOpen(false);
          onChange({ putts: isSelected ? null : putts });
        }}
      />
    );
  }

  return (
    <>
      <KeyRow label="Putts" labelPrefix={labelPrefix} isLabelVisible>
        {listIntegers({ min: 0, max: MIN_PICKER_PUTTS - 1 }).map(renderKey)}
        <EntryKey
          variant="number"
          role="button"
          label={isPickerValueSelected ? String(hole.putts) : `${MIN_PICKER_PUTTS}+`}
          spokenLabel={isPickerValueSelected ? `More putts: ${hole.putts}` : 'More putts'}
          isSelected={isPickerValueSelected}
          isDisabled={hole.isPickedUp || maxPutts < MIN_PICKER_PUTTS}
          onPress={() => {
            setIsPickerOpen(true);
            onOpenPicker?.();
          }}
        />
      </KeyRow>
      {isPickerOpen && (
        <Sheet title={`Putts on hole ${hole.holeNumber}`} onClose={() => setIsPickerOpen(false)}>
          <NumberGrid
            label="Putts"
            range={{ min: MIN_PICKER_PUTTS, max: maxPutts }}
            renderKey={renderKey}
          />
        </Sheet>
      )}
    </>
  );
}
