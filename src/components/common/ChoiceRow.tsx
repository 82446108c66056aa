import { useState, type ReactElement } from 'react';

import type { ChoiceProps } from './choices';
import { ChoiceSheet } from './ChoiceSheet';
import { ListRow } from './ListRow';

interface ChoiceRowProps<Value> extends ChoiceProps<Value> {
  /** Shown while no choice is selected. */
  placeholder?: string;
}

/** A row that shows the selected choice and opens the others in a sheet. */
export function ChoiceRow<Value extends string | number>({
  placeholder,
  ...choiceProps
}: ChoiceRowProps<Value>): ReactElement {
  const [isChoosing, setIsChoosing] = useState(false);
  const selectedChoice = choiceProps.choices.find(({ value }) => value === choiceProps.value);

  return (
    <>
      <ListRow
        title={choiceProps.label}
        value={selectedChoice?.label ?? placeholder}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && <ChoiceSheet {...choiceProps} onClose={() => setIsChoosing(false)} />}
    </>
  );
}
