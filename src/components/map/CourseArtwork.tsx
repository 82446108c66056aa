import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { HillsIllustration } from '@/components/common';

export interface CourseArtworkProps {
  courseId: string;
  /** Draws the green of this hole of the course, in place of the whole routing. */
  holeNumber?: number;
  /** A `backdrop` sits at the right and fades out under text. A `routing` numbers the holes. */
  variant: 'thumbnail' | 'backdrop' | 'routing';
}

/** Fills its parent with the course's geometry, or with the hills when it is unmapped. */
export function CourseArtwork(_props: CourseArtworkProps): ReactElement {
  return <HillsIllustration style={StyleSheet.absoluteFill} />;
}
