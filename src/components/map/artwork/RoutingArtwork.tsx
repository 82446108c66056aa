import type { CourseGeometry } from '@tap-in/course-catalog';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '@/components/common';
import { radii, sizes, spacing, useAppTheme } from '@/theme';
import { formatCount } from '@/utils/formatNumbers';

import { fitRouting, positionHoleMarkers, type RoutingView } from './routingLayout';
import type { Size } from '../drawing/camera';
import { CameraGroup, MapCanvas } from '../drawing/MapCanvas';
import { CourseTerrain } from '../drawing/Terrain';
import { MapCredit } from '../MapCredit';

const MARKER_SIZE = 15;

export interface RoutingOptions {
  /** The colors of a hole's number, by hole number. The other holes get white markers. */
  markerColors?: Readonly<Record<number, { fill: string; text: string }>>;
  /** What covers the map's edges. The default suits a hero: its header and its sheet's overlap. */
  insets?: { top: number; bottom: number };
}

interface RoutingArtworkProps extends RoutingOptions {
  course: CourseGeometry;
  size: Size;
}

export function RoutingArtwork({
  course,
  size,
  markerColors,
  insets,
}: RoutingArtworkProps): ReactElement {
  const { colors } = useAppTheme();
  const safeArea = useSafeAreaInsets();
  const { top, bottom } = insets ?? { top: safeArea.top, bottom: radii.sheet };
  const fitInside = (topPadding: number, sidePadding: number): RoutingView =>
    fitRouting(course.holes, size, {
      top: top + topPadding,
      right: sidePadding,
      bottom: bottom + spacing.xl + spacing.xs,
      left: sidePadding,
    });
  // In a hero the course fits either below the header's buttons or between them.
  const buttonClearance = insets ? 0 : sizes.touchTarget;
  const wideView = fitInside(buttonClearance + spacing.lg, spacing.xl);
  const tallView = fitInside(spacing.md, buttonClearance + spacing.xl);
  const view = wideView.camera.scale > tallView.camera.scale ? wideView : tallView;

  return (
    <View
      accessible
      role="img"
      aria-label={`Course map with ${formatCount(course.holes.length, 'hole')}`}
      style={StyleSheet.absoluteFill}
    >
      <MapCanvas size={size}>
        <CameraGroup camera={view.camera}>
          <CourseTerrain course={course} projection={view.projection} />
        </CameraGroup>
      </MapCanvas>
      {positionHoleMarkers(course.holes, view, MARKER_SIZE + 2).map(({ holeNumber, x, y }) => {
        const { fill, text } = markerColors?.[holeNumber] ?? {
          fill: colors.ball,
          text: colors.onBall,
        };
        return (
          <View
            key={holeNumber}
            style={[styles.marker, { left: x, top: y, backgroundColor: fill }]}
          >
            <Text
              variant="figureTiny"
              allowFontScaling={false}
              style={[styles.number, { color: text }]}
            >
              {holeNumber}
            </Text>
          </View>
        );
      })}
      <MapCredit style={[styles.credit, { bottom: bottom + spacing.xs }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    margin: -MARKER_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  number: { fontSize: 10, lineHeight: 12 },
  credit: { position: 'absolute', left: spacing.md },
});
