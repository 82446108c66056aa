import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { Notice } from '@/components/common';
import { parseNumber } from '@/utils/numberInput';

import type { CardForm } from './cardSchema';

/** A repeat is probably a typing error. It doesn't block saving, since stroke allocation breaks ties. */
export function RepeatedStrokeIndexNotice({
  control,
}: Pick<CardForm, 'control'>): ReactElement | null {
  const strokeIndexes = useWatch({ control, name: 'holes' }).map((hole) =>
    parseNumber(hole.strokeIndex),
  );
  const repeatedValue = strokeIndexes.find(
    (value, index) => value !== null && strokeIndexes.indexOf(value) < index,
  );
  if (!repeatedValue) return null;

  const firstHole = strokeIndexes.indexOf(repeatedValue) + 1;
  const lastHole = strokeIndexes.lastIndexOf(repeatedValue) + 1;
  return (
    <Notice
      icon="alert-outline"
      tone="warning"
      message={`Holes ${firstHole} and ${lastHole} both have stroke index ${repeatedValue}.`}
    />
  );
}
