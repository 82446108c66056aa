import type { ReactElement } from 'react';

import type { Choice, ChoiceProps } from './choices';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';
import { Column } from './Stack';

interface ChoiceSheetProps<Value> extends ChoiceProps<Value> {
  choices: readonly (Choice<Value> & { description?: string })[];
  onClose: () => void;
}

export function ChoiceSheet<Value extends string | number>({
  label,
  choices,
  value,
  onChange,
  onClose,
}: ChoiceSheetProps<Value>): ReactElement {
  return (
    <Sheet title={label} onClose={onClose}>
      <Column role="radiogroup" aria-label={label}>
        {choices.map((choice) => (
          <ListRow
            key={choice.value}
            role="radio"
            aria-checked={choice.value === value}
            title={choice.label}
            subtitle={choice.description}
            trailing={choice.value === value && <Icon name="check" color="primary" />}
            onPress={() => {
              onClose();
              onChange(choice.value);
            }}
          />
        ))}
      </Column>
    </Sheet>
  );
}
