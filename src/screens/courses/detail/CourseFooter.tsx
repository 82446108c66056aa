import type { Course } from '@tap-in/course-catalog';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Row } from '@/components/common';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export function CourseFooter({ course, teeId }: { course: Course; teeId: string }): ReactElement {
  const navigation = useAppNavigation();
  const { id: courseId, name: courseName } = course;
  return (
    <>
      <Row gap="sm" align="stretch">
        <Button
          label="Start group round"
          variant="outlined"
          isCompact
          onPress={() => navigation.navigate('GroupSetup', { courseId, teeId })}
          style={styles.secondaryButton}
        />
        <Button
          label="Practice here"
          variant="outlined"
          isCompact
          onPress={() => navigation.navigate('Practice', { courseName })}
          style={styles.secondaryButton}
        />
      </Row>
      <Button
        label="Start round"
        onPress={() => navigation.navigate('RoundSetup', { courseId, teeId })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  secondaryButton: { flexGrow: 1, flexShrink: 1 },
});
