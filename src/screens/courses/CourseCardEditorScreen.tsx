import { zodResolver } from '@hookform/resolvers/zod';
import type { Course, Tee } from '@tap-in/course-catalog';
import { getDefaultTee, listCardHoles, listHoleCorrections } from '@tap-in/golf-rules';
import { useState, type ReactElement } from 'react';
import { useForm, useFormState } from 'react-hook-form';

import { Button, DetailLayout, DiscardGuard, RowGroup, SwitchRow, Text } from '@/components/common';
import { CourseLoader } from '@/components/courses/CourseLoader';
import { formatTee } from '@/components/courses/formatCourse';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useExitAfterSave } from '@/hooks/useExitAfterSave';
import type { ScreenProps } from '@/navigation/routes';
import { correctHoles } from '@/store/courses/courseActions';
import { useAppDispatch } from '@/store/hooks';
import { formatTeeName } from '@/utils/formatGolf';
import { joinDetails } from '@/utils/formatText';

import { CardGrid } from './editor/CardGrid';
import { cardSchema } from './editor/cardSchema';
import { RepeatedStrokeIndexNotice } from './editor/RepeatedStrokeIndexNotice';

function CourseCardEditor(props: { course: Course; tee: Tee }): ReactElement {
  // Edits are compared with the card as it was opened, so saving keeps a correction that synced since.
  const [{ course, tee }] = useState(props);
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { isSaved, scheduleExit } = useExitAfterSave();
  const [isForTeeOnly, setIsForTeeOnly] = useState(tee.gender === 'women');
  const card = listCardHoles(course, tee);
  const holeNumbers = card.map(({ number }) => number);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(cardSchema),
    mode: 'onTouched',
    defaultValues: {
      holes: card.map(({ par, strokeIndex, yards }) => ({
        par: String(par ?? ''),
        strokeIndex: String(strokeIndex ?? ''),
        yards: String(yards ?? ''),
      })),
    },
  });
  const { isDirty } = useFormState({ control });

  const submitForm = handleSubmit(async ({ holes }) => {
    const corrections = listHoleCorrections(course, tee, { holes, isForTeeOnly });
    if (await dispatch(correctHoles(course.id, corrections))) scheduleExit(navigation.goBack);
  });

  return (
    <DetailLayout
      title="Edit scorecard"
      subtitle={joinDetails(formatTee(tee), course.name)}
      footer={
        <>
          <RepeatedStrokeIndexNotice control={control} />
          <Button label="Save scorecard" onPress={submitForm} />
        </>
      }
    >
      <Text color="onSurfaceVariant">
        Your changes apply from your next round, and only for you. Clear a figure to get the
        original back.
      </Text>
      <RowGroup>
        <SwitchRow
          title={`Only for the ${formatTeeName(tee.name)}`}
          subtitle={
            isForTeeOnly
              ? 'Other tees keep their par and stroke index.'
              : 'Par and stroke index change for every tee.'
          }
          isOn={isForTeeOnly}
          onChange={setIsForTeeOnly}
        />
      </RowGroup>
      <CardGrid control={control} holeNumbers={holeNumbers.slice(0, 9)} />
      {holeNumbers.length > 9 && <CardGrid control={control} holeNumbers={holeNumbers.slice(9)} />}
      <DiscardGuard hasUnsavedInput={isDirty && !isSaved} />
    </DetailLayout>
  );
}

export function CourseCardEditorScreen({ route }: ScreenProps<'CourseCardEditor'>): ReactElement {
  const { courseId, teeId } = route.params;
  return (
    <CourseLoader courseId={courseId} title="Edit scorecard">
      {(course) => <CourseCardEditor course={course} tee={getDefaultTee(course, teeId)} />}
    </CourseLoader>
  );
}
