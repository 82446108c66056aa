import {
  filterByDrill,
  LIMITS,
  PRACTICE_TYPES,
  type PracticeSession,
  type PracticeType,
} from '@tap-in/golf-rules';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { ChoiceChips, Column, FormTextField, SegmentedControl } from '@/components/common';

import { listDrillOptions, PRACTICE_TYPE_DETAILS, type DrillOption } from './drills';
import type { PracticeForm } from './usePracticeForm';

const TYPE_CHOICES = PRACTICE_TYPES.map((value) => ({
  value,
  label: PRACTICE_TYPE_DETAILS[value].label,
}));

/** No drill has an empty name, so the value is free for this choice. */
const CUSTOM_DRILL_CHOICE = { value: '', label: 'Name your own' };

interface DrillPickerProps {
  form: PracticeForm;
  sessions: readonly PracticeSession[];
}

export function DrillPicker({ form, sessions }: DrillPickerProps): ReactElement {
  const { control, setValue, clearErrors } = form;
  const [type, drill, isCustomDrill] = useWatch({
    control,
    name: ['type', 'drill', 'isCustomDrill'],
  });
  const options = listDrillOptions(sessions, type);
  const [selectedOption] = isCustomDrill ? [] : filterByDrill(options, { type, drill });

  function selectDrill(option: DrillOption | undefined): void {
    setValue('isCustomDrill', option === undefined);
    setValue('drill', option?.drill ?? '', { shouldDirty: true });
    setValue('puttDistanceFt', String(option?.puttDistanceFt ?? ''));
    clearErrors(['drill', 'puttDistanceFt']);
  }

  function selectType(nextType: PracticeType): void {
    if (nextType === type) return;
    setValue('type', nextType, { shouldDirty: true });
    selectDrill(listDrillOptions(sessions, nextType)[0]);
  }

  return (
    <Column gap="md">
      <SegmentedControl
        label="Type of practice"
        choices={TYPE_CHOICES}
        value={type}
        onChange={selectType}
      />
      <ChoiceChips
        label="Drill"
        choices={[
          ...options.map((option) => ({ value: option.drill, label: option.drill })),
          CUSTOM_DRILL_CHOICE,
        ]}
        value={selectedOption?.drill ?? CUSTOM_DRILL_CHOICE.value}
        onChange={(name) => selectDrill(options.find((option) => option.drill === name))}
      />
      {!selectedOption && (
        <FormTextField
          control={control}
          name="drill"
          label="Drill name"
          maxLength={LIMITS.nameLength.max}
          autoFocus={isCustomDrill}
          returnKeyType="done"
        />
      )}
    </Column>
  );
}
