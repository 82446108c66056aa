import { hasFairway, type FairwayResult } from '@tap-in/golf-rules';
import type { ReactElement } from 'react';

import type { IconName } from '@/components/common';

import { EntryKey } from './EntryKey';
import type { HoleKeysProps } from './keyProps';
import { KeyRow } from './KeyRow';

export const FAIRWAY_ICONS: Record<FairwayResult, IconName> = {
  left: 'arrow-top-left',
  hit: 'check',
  right: 'arrow-top-right',
};

const FAIRWAY_KEYS = [
  { fairway: 'left', label: 'Left' },
  { fairway: 'hit', label: 'Hit' },
  { fairway: 'right', label: 'Right' },
] as const;

/** A par 3 keeps the row, so that the other keys are in the same position on every hole. */
export function FairwayKeys({ par, hole, onChange, labelPrefix }: HoleKeysProps): ReactElement {
  return (
    <KeyRow label="Fairway" labelPrefix={labelPrefix} isLabelVisible>
      {hasFairway(par) ? (
        FAIRWAY_KEYS.map(({ fairway, label }) => (
          <EntryKey
            key={fairway}
            variant="word"
            icon={FAIRWAY_ICONS[fairway]}
            label={label}
            spokenLabel={`Fairway ${fairway}`}
            isSelected={hole.fairway === fairway}
            onPress={() => onChange({ fairway: hole.fairway === fairway ? null : fairway })}
          />
        ))
      ) : (
        <EntryKey
          variant="word"
          label="None on a par 3"
          spokenLabel="No fairway on a par 3"
          isSelected={false}
          isDisabled
        />
      )}
    </KeyRow>
  );
}
