import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii } from '@/theme';

import { CourseArtwork, type CourseArtworkProps } from './CourseArtwork';

interface CourseThumbnailProps extends Pick<CourseArtworkProps, 'courseId' | 'holeNumber'> {
  size?: number;
}

/** The rounded picture of a course, or of one of its holes, at the start of a list row. */
export function CourseThumbnail({
  size = 56,
  ...artworkProps
}: CourseThumbnailProps): ReactElement {
  return (
    <View style={[styles.frame, { width: size, height: size }]}>
      <CourseArtwork variant="thumbnail" {...artworkProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radii.key, overflow: 'hidden' },
});
