import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button, FormTextField, Sheet, Text } from '@/components/common';
import { getCourseHandicapInputProps } from '@/components/courses/courseHandicapInput';
import { formatCourseHandicap } from '@/utils/formatGolf';
import { courseHandicapField } from '@/utils/numberInput';

const handicapSchema = z.object({ courseHandicap: courseHandicapField });

interface CourseHandicapSheetProps {
  holeCount: number;
  initialValue: number | null;
  onSave: (courseHandicap: number | null) => void;
  onClose: () => void;
}

function CourseHandicapForm({
  holeCount,
  initialValue,
  onSave,
  onClose,
}: CourseHandicapSheetProps): ReactElement {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(handicapSchema),
    defaultValues: {
      courseHandicap: initialValue === null ? '' : formatCourseHandicap(initialValue),
    },
  });
  const submitForm = handleSubmit(({ courseHandicap }) => {
    onSave(courseHandicap);
    onClose();
  });

  return (
    <>
      <Text color="onSurfaceVariant">
        It sets your net scores in this round, and has no effect on your index.
      </Text>
      <FormTextField
        control={control}
        name="courseHandicap"
        {...getCourseHandicapInputProps(holeCount)}
        autoFocus
        onSubmitEditing={() => submitForm()}
      />
      <Button label="Save" onPress={submitForm} />
    </>
  );
}

export function CourseHandicapSheet(props: CourseHandicapSheetProps): ReactElement {
  return (
    <Sheet title="Course handicap" onClose={props.onClose}>
      <CourseHandicapForm {...props} />
    </Sheet>
  );
}
