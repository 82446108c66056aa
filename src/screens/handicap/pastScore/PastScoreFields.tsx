import { calculateDifferential } from '@tap-in/golf-rules';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import {
  Button,
  EmptyState,
  FormTextField,
  Icon,
  ListRow,
  LoadingSkeleton,
  Row,
  RowGroup,
  Text,
} from '@/components/common';
import { CoursePickerSheet } from '@/components/courses/CoursePickerSheet';
import { LayoutFields } from '@/components/courses/LayoutFields';
import { CourseThumbnail } from '@/components/map/CourseThumbnail';
import { formatTeeName, HOLE_SELECTION_LABELS } from '@/utils/formatGolf';
import { formatDecimal } from '@/utils/formatNumbers';
import { joinDetails } from '@/utils/formatText';

import { DateField } from './DateField';
import { RatingField } from './RatingField';
import type { PastScoreForm } from './usePastScoreForm';

function describeDifferential({ setup, total }: PastScoreForm): string | undefined {
  if (total === null || !setup?.rating || !setup.slope) return undefined;
  const { rating, slope } = setup;
  return `Differential ${formatDecimal(calculateDifferential({ adjustedGross: total, rating, slope }))}`;
}

export function PastScoreFields({ form }: { form: PastScoreForm }): ReactElement {
  const { course, layout, setup } = form;
  const [isPickingCourse, setIsPickingCourse] = useState(false);
  const coursePicker = isPickingCourse && (
    <CoursePickerSheet
      title="Where did you play?"
      onSelect={({ id }) => form.selectCourse(id)}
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
          subtitle={joinDetails(
            formatTeeName(setup.teeName),
            HOLE_SELECTION_LABELS[setup.holesPlayed],
          )}
          trailing={<Icon name="magnify" color="primary" label="Change course" />}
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
        Count a blow-up hole as net double bogey, or as par plus 5 if you had no handicap.
      </Text>
      {course && layout && (
        <LayoutFields course={course} layout={layout} onChange={form.selectLayout} />
      )}
      <RatingField setup={setup} onChange={form.setRating} />
      {coursePicker}
    </>
  );
}

const styles = StyleSheet.create({
  totalField: { flex: 2 },
});
