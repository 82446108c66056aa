import { zodResolver } from '@hookform/resolvers/zod';
import { calculateTotalPar, type CardHole, type TeeRating } from '@tap-in/golf-rules';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import {
  Button,
  FormTextField,
  Row,
  SegmentedControl,
  Sheet,
  Text,
  type Choice,
} from '@/components/common';

import { createRatingSchema } from './ratingSchema';

const RATED_HOLE_CHOICES: Choice<9 | 18>[] = [
  { value: 9, label: '9-hole rating' },
  { value: 18, label: '18-hole rating' },
];

interface RatingFormProps {
  /** The holes played. Their par sets the range of plausible ratings. */
  card: readonly CardHole[];
  initialValues: TeeRating;
  /** Resolves to whether `values` were saved, which closes the sheet. */
  onSave: (values: TeeRating) => Promise<boolean>;
  onClose: () => void;
  /** Shown between the fields and Save. */
  children?: ReactNode;
}

function RatingForm({
  card,
  initialValues,
  onSave,
  onClose,
  children,
}: RatingFormProps): ReactElement {
  const [ratedHoleCount, setRatedHoleCount] = useState(initialValues.ratedHoleCount);
  const cardPar = calculateTotalPar(card);
  const par = cardPar === null ? null : Math.round((cardPar * ratedHoleCount) / card.length);
  // For a nine, played once or twice, the printed scorecard may have either rating.
  const hasEitherRating = card[9]?.courseHoleNumber !== 10 || initialValues.ratedHoleCount === 9;
  const { control, handleSubmit, clearErrors } = useForm({
    resolver: zodResolver(createRatingSchema(par, ratedHoleCount)),
    defaultValues: {
      rating: String(initialValues.rating ?? ''),
      slope: String(initialValues.slope ?? ''),
    },
  });

  const submitForm = handleSubmit(async (values) => {
    if (await onSave({ ...values, ratedHoleCount })) onClose();
  });

  return (
    <>
      <Text color="onSurfaceVariant">
        Look for two numbers like {ratedHoleCount === 9 ? '35.4' : '71.2'} / 128 beside your tee on
        the scorecard.
      </Text>
      {hasEitherRating && (
        <SegmentedControl
          label="Holes rated"
          choices={RATED_HOLE_CHOICES}
          value={ratedHoleCount}
          onChange={(holeCount) => {
            setRatedHoleCount(holeCount);
            clearErrors('rating');
          }}
        />
      )}
      <Row gap="md" align="flex-start">
        <FormTextField
          control={control}
          name="rating"
          label="Course rating"
          inputMode="decimal"
          maxLength={6}
          autoFocus={initialValues.rating === null}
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
      {children}
      <Button label="Save" onPress={submitForm} />
    </>
  );
}

export function RatingSheet({
  subtitle,
  ...formProps
}: RatingFormProps & { subtitle: string }): ReactElement {
  return (
    <Sheet title="Rating and slope" subtitle={subtitle} onClose={formProps.onClose}>
      <RatingForm {...formProps} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
});
