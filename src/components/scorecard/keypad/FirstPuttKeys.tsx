import { PUTT_BANDS } from '@tap-in/golf-rules';
import type { ReactElement } from 'react';

import { Column } from '@/components/common';

import { EntryKey } from './EntryKey';
import { KeypadTitle } from './KeypadTitle';
import type { HoleKeysProps } from './keyProps';
import { KeyRow } from './KeyRow';

export function FirstPuttKeys({ hole, onChange }: HoleKeysProps): ReactElement {
  return (
    <Column gap="xs">
      <KeypadTitle title="First putt" detail="feet" />
      <KeyRow label="First putt">
        {PUTT_BANDS.map((band) => (
          <EntryKey
            key={band}
            variant="range"
            label={band.replace('-', '–')}
            spokenLabel={`First putt ${band.replace('-', ' to ')} feet`}
            isSelected={hole.firstPuttBand === band}
            isDisabled={hole.isPickedUp || hole.putts === 0}
            onPress={() => onChange({ firstPuttBand: hole.firstPuttBand === band ? null : band })}
          />
        ))}
      </KeyRow>
    </Column>
  );
}
