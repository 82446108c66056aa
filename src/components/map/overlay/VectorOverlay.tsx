import type { GeoPoint, Projection } from '@tap-in/golf-rules';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path } from 'react-native-svg';

import { useAppTheme } from '@/theme';

import { calculateMarkerBox, type ScreenBox } from './labelLayout';
import { useHoleOverlay, type HoleScene } from './useHoleOverlay';
import { convertToScreenPoint, type Camera, type ScreenPoint, type Size } from '../drawing/camera';
import { MapCanvas } from '../drawing/MapCanvas';
import { formatPolyline } from '../drawing/pathData';

interface VectorOverlayProps {
  scene: HoleScene;
  size: Size;
  projection: Projection;
  camera: Camera;
  coveredBoxes: readonly ScreenBox[];
}

/** Has a canvas of its own, so that a GPS reading never redraws the terrain. */
export function VectorOverlay({
  scene,
  size,
  projection,
  camera,
  coveredBoxes,
}: VectorOverlayProps): ReactElement {
  const { colors, mapColors } = useAppTheme();
  const locatePoint = (position: GeoPoint): ScreenPoint =>
    convertToScreenPoint(projection.projectPoint(position), camera);
  const { lines, markers } = useHoleOverlay(scene, {
    width: size.width,
    coveredBoxes,
    locatePoint,
  });

  return (
    <>
      <MapCanvas size={size}>
        {lines.map(({ id, kind, points }) => (
          <Path
            key={id}
            d={formatPolyline(points.map(locatePoint))}
            fill="none"
            stroke={kind === 'ghost' ? mapColors.ghostLine : colors.ball}
            strokeWidth={kind === 'ghost' ? 1.5 : 2}
            strokeDasharray={kind === 'aim' ? [1, 6] : undefined}
          />
        ))}
      </MapCanvas>
      {markers.map((marker) => {
        const { x, y, width, height } = calculateMarkerBox(marker, locatePoint(marker.position));
        return (
          <View key={marker.id} style={[styles.marker, { left: x, top: y, width, height }]}>
            {marker.content}
          </View>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  marker: { position: 'absolute' },
});
