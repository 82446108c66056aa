import { useState, type ReactElement } from 'react';

import { ChoiceSheet, ListRow, type ChoiceProps } from '@/components/common';

/** A row that shows the selected choice and opens the others in a sheet. */
export function ChoiceRow(props: ChoiceProps<string>): ReactElement {
  const [isChoosing, setIsChoosing] = useState(false);
  const selectedChoice = props.choices.find(({ value }) => value === props.value);
  return (
    <>
      <ListRow
        title={props.label}
        value={selectedChoice?.label}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && <ChoiceSheet {...props} onClose={() => setIsChoosing(false)} />}
    </>
  );
}
