import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Deferred } from '@/components/common';
import { useGetCourseGeometryQuery } from '@/store/courses/courseQueries';
import { createThemedStyles } from '@/theme';

import { BackdropArtwork } from './artwork/BackdropArtwork';
import { HillsScene } from './artwork/HillsScene';
import { RoutingArtwork, type RoutingOptions } from './artwork/RoutingArtwork';
import { ThumbnailArtwork } from './artwork/ThumbnailArtwork';
import type { Size } from './drawing/camera';
import { MapCanvas } from './drawing/MapCanvas';
import { useLayoutSize } from './drawing/useLayoutSize';

export interface CourseArtworkProps extends RoutingOptions {
  courseId: string;
  /** In place of the whole routing, a `backdrop` draws this hole's green and a `thumbnail` the hole. */
  holeNumber?: number;
  /** A `backdrop` sits at the right and fades out under text. A `routing` numbers the holes. */
  variant: 'thumbnail' | 'backdrop' | 'routing';
}

function CourseDrawing({
  courseId,
  holeNumber,
  variant,
  size,
  ...routingOptions
}: CourseArtworkProps & { size: Size | null }): ReactElement | null {
  const course = useGetCourseGeometryQuery(courseId).currentData;
  if (course === undefined) return null;

  const hole = course?.holes.find(({ number }) => number === holeNumber);
  if (variant === 'thumbnail') return <ThumbnailArtwork course={course} hole={hole} />;
  if (!size) return null;
  if (variant === 'backdrop') return <BackdropArtwork course={course} hole={hole} size={size} />;
  if (course) return <RoutingArtwork course={course} size={size} {...routingOptions} />;
  return (
    <MapCanvas size={size}>
      <HillsScene size={size} cup={{ x: size.width / 2, y: size.height * 0.72 }} scale={1} />
    </MapCanvas>
  );
}

/** Fills its parent with the course's geometry, or with the hills when it is unmapped. */
export function CourseArtwork(props: CourseArtworkProps): ReactElement {
  const styles = useStyles();
  const [size, handleLayout] = useLayoutSize();

  return (
    <View
      onLayout={props.variant === 'thumbnail' ? undefined : handleLayout}
      style={[styles.frame, props.variant === 'backdrop' && styles.backdropFrame]}
    >
      <Deferred>
        <CourseDrawing {...props} size={size} />
      </Deferred>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, mapColors }) => ({
  frame: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    backgroundColor: mapColors.land,
    pointerEvents: 'none',
  },
  backdropFrame: { backgroundColor: colors.brandShade },
}));
