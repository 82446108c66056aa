import { LIMITS, type PracticeSession } from '@tap-in/golf-rules';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Column, FormTextField, Row } from '@/components/common';

import { AttemptCounter } from './AttemptCounter';
import { DrillPicker } from './DrillPicker';
import type { PracticeForm } from './usePracticeForm';

interface PracticeFieldsProps {
  form: PracticeForm;
  /** The source of the recent drills, newest first. */
  sessions: readonly PracticeSession[];
}

export function PracticeFields({ form, sessions }: PracticeFieldsProps): ReactElement {
  const { control, clearErrors } = form;
  const type = useWatch({ control, name: 'type' });
  const numberFieldProps = {
    control,
    inputMode: 'numeric',
    maxLength: 4,
    selectTextOnFocus: true,
    style: styles.numberField,
  } as const;

  return (
    <Column gap="md">
      <DrillPicker form={form} sessions={sessions} />
      <AttemptCounter form={form} />
      <Row gap="sm" align="flex-start">
        <FormTextField {...numberFieldProps} name="successes" label="Makes" />
        <FormTextField
          {...numberFieldProps}
          name="attempts"
          label="Attempts"
          onChange={() => clearErrors('successes')}
        />
        {type === 'putting' && (
          <FormTextField {...numberFieldProps} name="puttDistanceFt" label="Length (ft)" />
        )}
      </Row>
      <FormTextField
        control={control}
        name="note"
        label="Add a note"
        icon="pencil-outline"
        isLabelInline
        maxLength={LIMITS.noteLength.max}
        returnKeyType="done"
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  numberField: { flex: 1 },
});
