import { zodResolver } from '@hookform/resolvers/zod';
import { LIMITS } from '@tap-in/golf-rules';
import { useState, type ReactElement } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { z } from 'zod';

import { Button, FormSheet, FormTextField } from '@/components/common';
import { getCourseHandicapInputProps } from '@/components/courses/courseHandicapInput';
import type { PlayerInput } from '@/store/groups/ownerActions';
import { formatCourseHandicap } from '@/utils/formatGolf';
import { courseHandicapField } from '@/utils/numberInput';

import type { CourseLayout } from '../useCourseLayout';
import { TeeField } from './TeeField';

const playerSchema = z.object({
  name: z.string().trim().min(1, 'Enter the name to show on the card.'),
  courseHandicap: courseHandicapField,
});

interface PlayerSheetProps {
  player: PlayerInput;
  layout: CourseLayout | null;
  onSave: (player: PlayerInput) => void;
  /** Absent for a player who is being added. */
  onRemove?: () => void;
  /** Called on cancel, and before `onSave`. */
  onClose: () => void;
}

/** A guest's name, course handicap and tee, or the tee of a golfer to invite. */
export function PlayerSheet({
  player,
  layout,
  onSave,
  onRemove,
  onClose,
}: PlayerSheetProps): ReactElement {
  const [tee, setTee] = useState(player.tee);
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(playerSchema),
    defaultValues: {
      name: player.name,
      courseHandicap:
        player.courseHandicap === null ? '' : formatCourseHandicap(player.courseHandicap),
    },
  });
  const { isDirty } = useFormState({ control });
  const submitForm = handleSubmit((values) => {
    onClose();
    onSave({ ...player, ...values, tee });
  });
  const isGuest = player.userId === null;

  return (
    <FormSheet
      title={isGuest ? 'Guest' : player.name}
      subtitle={isGuest ? 'You keep their score.' : 'They can pick another tee when they accept.'}
      hasUnsavedInput={isDirty}
      onClose={onClose}
      footer={<Button label={onRemove ? 'Save' : 'Add to group'} onPress={submitForm} />}
    >
      {isGuest && (
        <>
          <FormTextField
            control={control}
            name="name"
            label="Name"
            autoCapitalize="words"
            autoComplete="off"
            autoCorrect={false}
            maxLength={LIMITS.nameLength.max}
            autoFocus={player.name === ''}
            returnKeyType="next"
            onSubmitEditing={() => setFocus('courseHandicap')}
          />
          <FormTextField
            control={control}
            name="courseHandicap"
            {...getCourseHandicapInputProps(tee.card.length)}
            onSubmitEditing={() => submitForm()}
          />
        </>
      )}
      <TeeField layout={layout} value={tee} onChange={setTee} />
      {onRemove && <Button label="Remove from group" variant="dangerText" onPress={onRemove} />}
    </FormSheet>
  );
}
