import { resolveStartingHole, type CardHole } from '@tap-in/golf-rules';
import { useState, type ReactElement } from 'react';

import { Column, ListRow, Sheet } from '@/components/common';
import { EntryKey } from '@/components/scorecard/keypad/EntryKey';
import { KeyRow } from '@/components/scorecard/keypad/KeyRow';

const ROW_COUNT = 3;

interface StartingHoleRowProps {
  card: CardHole[];
  value: number | undefined;
  onChange: (holeNumber: number) => void;
}

export function StartingHoleRow({ card, value, onChange }: StartingHoleRowProps): ReactElement {
  const [isChoosing, setIsChoosing] = useState(false);
  const startingHole = resolveStartingHole(card, value);
  const rowLength = card.length / ROW_COUNT;
  const rows = Array.from({ length: ROW_COUNT }, (_, index) =>
    card.slice(index * rowLength, (index + 1) * rowLength),
  );

  function selectHole(holeNumber: number): void {
    setIsChoosing(false);
    onChange(holeNumber);
  }

  function renderKey({ number, par }: CardHole): ReactElement {
    return (
      <EntryKey
        key={number}
        variant="number"
        label={String(number)}
        caption={par === null ? undefined : `Par ${par}`}
        spokenLabel={`Hole ${number}`}
        isSelected={number === startingHole}
        onPress={() => selectHole(number)}
      />
    );
  }

  return (
    <>
      <ListRow
        title="Starting hole"
        value={String(startingHole)}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <Sheet title="Starting hole" onClose={() => setIsChoosing(false)}>
          <Column gap="sm">
            {rows.map((holes) => (
              <KeyRow key={holes[0]?.number} label={`Holes from ${holes[0]?.number}`}>
                {holes.map(renderKey)}
              </KeyRow>
            ))}
          </Column>
        </Sheet>
      )}
    </>
  );
}
