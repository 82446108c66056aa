import type { NumberRange } from '@tap-in/golf-rules';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { TapGuard } from '@/components/common';
import { spacing } from '@/theme';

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

/** A key for each integer in `range`. Its sheet opens under the thumb, hence the guard. */
export function NumberGrid({ label, range, renderKey }: NumberGridProps): ReactElement {
  const rowStarts = listIntegers(range).filter((_, index) => index % COLUMN_COUNT === 0);
  return (
    <TapGuard style={styles.grid}>
      {rowStarts.map((min) => (
        <KeyRow key={min} label={`${label} from ${min}`}>
          {listIntegers({ min, max: Math.min(min + COLUMN_COUNT - 1, range.max) }).map(renderKey)}
        </KeyRow>
      ))}
    </TapGuard>
  );
}

const styles = StyleSheet.create({
  grid: { gap: spacing.sm },
});
