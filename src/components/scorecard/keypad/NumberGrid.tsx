import type { NumberRange } from '@tap-in/golf-rules';
import type { ReactElement } from 'react';

import { Column } from '@/components/common';

import { KeyRow } from './KeyRow';

export function listIntegers({ min, max }: NumberRange): number[] {
  return Array.from({ length: max - min + 1 }, (_, index) => min + index);
}

const COLUMN_COUNT = 5;

interface NumberGridProps {
  label: string;
  range: NumberRange;
  renderKey: (value: number) => ReactElement;
}

/** A key for each integer in `range`. */
export function NumberGrid({ label, range, renderKey }: NumberGridProps): ReactElement {
  const rowStarts = listIntegers(range).filter((_, index) => index % COLUMN_COUNT === 0);
  return (
    <Column gap="sm">
      {rowStarts.map((min) => (
        <KeyRow key={min} label={`${label} from ${min}`}>
          {listIntegers({ min, max: Math.min(min + COLUMN_COUNT - 1, range.max) }).map(renderKey)}
        </KeyRow>
      ))}
    </Column>
  );
}
