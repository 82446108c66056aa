import { calculateDifferential } from '@tap-in/golf-rules';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import {
  Button,
  EmptyState,
  FormTextField,
  ListRow,
  LoadingSkeleton,
  Row,
  RowGroup,
  SegmentedControl,
  Text,
} from '@/components/common';
import { CoursePickerSheet } from '@/components/courses/CoursePickerSheet';
import { listHoleChoices } from '@/components/courses/formatCourse';
import { TeePicker } from '@/components/courses/TeePicker';
import { CourseThumbnail } from '@/components/map/CourseThumbnail';
import { formatDecimal } from '@/utils/formatNumbers';

import { DateField } from './DateField';
import { RatingField } from './RatingField';
import type { PastScoreForm } from './usePastScoreForm';

function describeDifferential({ setup, total }: PastScoreForm): string | undefined {
  if (total === null || !setup?.rating || !setup.slope) return undefined;
  const { rating, slope } = setup;
  return `Differential ${formatDecimal(calculateDifferential({ adjustedGross: total, rating, slope }))}`;
}

export function PastScoreFields({ form }: { form: PastScoreForm }): ReactElement {
  const { layout, setup, selectLayout } = form;
  const [isPickingCourse, setIsPickingCourse] = useState(false);
  const coursePicker = isPickingCourse && (
    <CoursePickerSheet
      title="Where did you play?"
      onSelect={({ id }) => selectLayout({ courseId: id, teeId: undefined })}
      onClose={() => setIsPickingCourse(false)}
    />
  );

  if (form.isCourseLoading) return <LoadingSkeleton shape="cards" />;
  if (!setup) {
    return (
      <EmptyState
        title="Start with the course"
        message="Add three scores that you remember, and you'll have an index today."
      >
        <Button label="Find your course" icon="magnify" onPress={() => setIsPickingCourse(true)} />
        {coursePicker}
      </EmptyState>
    );
  }

  return (
    <>
      <RowGroup>
        <ListRow
          leading={<CourseThumbnail courseId={setup.courseId} size={44} />}
          title={setup.courseName}
          subtitle={layout?.course.town}
          value="Change"
          onPress={() => setIsPickingCourse(true)}
        />
      </RowGroup>
      <Row gap="md" align="flex-start">
        <DateField label="Date played" value={form.localDate} onChange={form.setLocalDate} />
        <FormTextField
          control={form.control}
          name="total"
          label="Adjusted total"
          hint={describeDifferential(form)}
          inputMode="numeric"
          maxLength={3}
          selectTextOnFocus
          style={styles.totalField}
        />
      </Row>
      <Text variant="caption" color="onSurfaceVariant">
        Adjusted means that a blow-up hole counts as net double bogey at most, or as par plus 5 if
        you had no handicap.
      </Text>
      {layout && (
        <>
          <SegmentedControl
            label="Holes"
            choices={listHoleChoices(layout.course)}
            value={setup.holesPlayed}
            onChange={(holesPlayed) => selectLayout({ holesPlayed })}
          />
          <TeePicker
            course={layout.course}
            value={layout.tee}
            onChange={({ id }) => selectLayout({ teeId: id })}
          />
        </>
      )}
      <RatingField setup={setup} onChange={form.setRating} />
      {coursePicker}
    </>
  );
}

const styles = StyleSheet.create({
  totalField: { flex: 2 },
});
