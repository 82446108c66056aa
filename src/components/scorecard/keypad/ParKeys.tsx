import { LIMITS } from '@tap-in/golf-rules';
import type { ReactElement } from 'react';

import { EntryKey } from './EntryKey';
import { KeyRow } from './KeyRow';
import { listIntegers } from './NumberGrid';

interface ParKeysProps {
  par: number | null;
  onChange: (par: number) => void;
}

export function ParKeys({ par, onChange }: ParKeysProps): ReactElement {
  return (
    <KeyRow label="Par">
      {listIntegers(LIMITS.par).map((value) => (
        <EntryKey
          key={value}
          variant="score"
          label={`Par ${value}`}
          spokenLabel={`Par ${value}`}
          isSelected={value === par}
          onPress={() => onChange(value)}
        />
      ))}
    </KeyRow>
  );
}
