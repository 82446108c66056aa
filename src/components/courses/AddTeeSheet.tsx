import { zodResolver } from '@hookform/resolvers/zod';
import {
  createBlankTee,
  createTeeId,
  GENDERS,
  LIMITS,
  type CourseScorecard,
  type Gender,
  type Tee,
} from '@tap-in/golf-rules';
import { useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button, FormTextField, Sheet } from '@/components/common';
import { saveTee } from '@/store/courses/courseActions';
import { useAppDispatch } from '@/store/hooks';

import { GenderControl } from './GenderControl';
import { TeeRatingSheet } from './TeeRatingSheet';

type TeeValues = Pick<Tee, 'name' | 'gender'>;

function createTeeSchema(course: CourseScorecard): z.ZodType<TeeValues, TeeValues> {
  const name = z
    .string()
    .trim()
    .regex(/[\p{L}\p{N}]/u, 'Enter the name or color of the tee.')
    // Screens append "tees" to the name.
    .transform((text) => text.replace(/\s+tees?$/i, ''));
  return z
    .object({ name, gender: z.enum(GENDERS) })
    .refine((tee) => !course.tees.some(({ id }) => id === createTeeId(tee.gender, tee.name)), {
      path: ['name'],
      message: 'This course already has that tee.',
    });
}

interface TeeFormProps {
  course: CourseScorecard;
  initialGender: Gender;
  onAdded: (tee: Tee) => void;
}

function TeeForm({ course, initialGender, onAdded }: TeeFormProps): ReactElement {
  const dispatch = useAppDispatch();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createTeeSchema(course)),
    defaultValues: { name: '', gender: initialGender },
  });

  const submitForm = handleSubmit(async ({ name, gender }) => {
    const tee = createBlankTee({ id: createTeeId(gender, name), name, gender });
    if (await dispatch(saveTee(course.id, tee))) onAdded(tee);
  });

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Tee name"
        hint="Its color or name on the scorecard, like White or Members."
        autoCapitalize="words"
        maxLength={LIMITS.nameLength.max}
        autoFocus
        onSubmitEditing={() => submitForm()}
      />
      <Controller
        control={control}
        name="gender"
        render={({ field }) => <GenderControl value={field.value} onChange={field.onChange} />}
      />
      <Button label="Add tee" onPress={submitForm} />
    </>
  );
}

interface AddTeeSheetProps extends TeeFormProps {
  onClose: () => void;
}

/** Adds a tee, then asks for its rating, which the golfer may skip. */
export function AddTeeSheet({
  course,
  initialGender,
  onAdded,
  onClose,
}: AddTeeSheetProps): ReactElement {
  const [addedTee, setAddedTee] = useState<Tee | null>(null);

  function handleAdded(tee: Tee): void {
    setAddedTee(tee);
    onAdded(tee);
  }

  if (addedTee) return <TeeRatingSheet course={course} tee={addedTee} onClose={onClose} />;
  return (
    <Sheet title="Add a tee" subtitle={course.name} onClose={onClose}>
      <TeeForm course={course} initialGender={initialGender} onAdded={handleAdded} />
    </Sheet>
  );
}
