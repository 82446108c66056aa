import type { EntryLevel } from '@tap-in/golf-rules';
import { Fragment, useState, type ReactElement } from 'react';

import { Column, TapGuard } from '@/components/common';

import { FairwayKeys } from './keypad/FairwayKeys';
import { FirstPuttKeys } from './keypad/FirstPuttKeys';
import type { HoleKeysProps } from './keypad/keyProps';
import { ParKeys } from './keypad/ParKeys';
import { PuttKeys } from './keypad/PuttKeys';
import { StrokeKeys } from './keypad/StrokeKeys';

interface ScoreKeypadProps extends HoleKeysProps {
  entryLevel?: EntryLevel;
  /** With this handler, par keys replace the score keys while `par` is `null`. */
  onParChange?: (par: number) => void;
  /** Gives the score keys to the player whose turn it is. The other rows keep `hole`. */
  strokeKeys?: HoleKeysProps | null;
}

/** The keys of one player's hole. Pressing a selected key clears its value. */
export function ScoreKeypad({
  entryLevel = 'strokes',
  onParChange,
  strokeKeys,
  ...keysProps
}: ScoreKeypadProps): ReactElement {
  // Score keys that replace the par keys must not take the second tap of a double tap.
  const [wasParUnknown] = useState(keysProps.par === null);
  const StrokeKeysFrame = wasParUnknown ? TapGuard : Fragment;

  return (
    <Column gap="sm">
      {keysProps.par === null && onParChange ? (
        <ParKeys par={null} onChange={onParChange} />
      ) : (
        <StrokeKeysFrame>
          <StrokeKeys {...keysProps} {...strokeKeys} />
        </StrokeKeysFrame>
      )}
      {entryLevel !== 'strokes' && (
        <>
          <PuttKeys {...keysProps} />
          <FairwayKeys {...keysProps} />
        </>
      )}
      {entryLevel === 'firstPutt' && <FirstPuttKeys {...keysProps} />}
    </Column>
  );
}
