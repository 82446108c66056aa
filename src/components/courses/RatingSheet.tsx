import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement, ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Button, FormTextField, Row, Sheet, Text } from '@/components/common';

import { createRatingSchema, type RatingAndSlope } from './ratingSchema';

interface RatingFormProps {
  /** The par of `holeCount` holes, or `null` when it is unknown. */
  par: number | null;
  holeCount: 9 | 18;
  initialRating?: number | null;
  initialSlope?: number | null;
  /** The sheet closes afterwards, unless this returns or resolves to `false`. */
  onSave: (values: RatingAndSlope) => unknown;
  onClose: () => void;
}

function RatingForm({
  par,
  holeCount,
  initialRating,
  initialSlope,
  onSave,
  onClose,
}: RatingFormProps): ReactElement {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createRatingSchema(par, holeCount)),
    defaultValues: { rating: String(initialRating ?? ''), slope: String(initialSlope ?? '') },
  });
  const submitForm = handleSubmit(async (values) => {
    if ((await onSave(values)) !== false) onClose();
  });

  return (
    <>
      <Text color="onSurfaceVariant">
        Look for two numbers like {holeCount === 9 ? '35.4' : '71.2'} / 128 beside your tee on the
        scorecard.
      </Text>
      <Row gap="md" align="flex-start">
        <FormTextField
          control={control}
          name="rating"
          label="Course rating"
          hint={`For ${holeCount} holes`}
          inputMode="decimal"
          maxLength={6}
          autoFocus={!initialRating}
          style={styles.field}
        />
        <FormTextField
          control={control}
          name="slope"
          label="Slope"
          inputMode="numeric"
          maxLength={4}
          onSubmitEditing={() => submitForm()}
          style={styles.field}
        />
      </Row>
      <Button label="Save" onPress={submitForm} />
    </>
  );
}

interface RatingSheetProps extends RatingFormProps {
  subtitle?: string;
  /** Shown above the fields. */
  children?: ReactNode;
}

export function RatingSheet({ subtitle, children, ...formProps }: RatingSheetProps): ReactElement {
  return (
    <Sheet title="Rating and slope" subtitle={subtitle} onClose={formProps.onClose}>
      {children}
      <RatingForm {...formProps} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
});
