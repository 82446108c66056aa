import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G } from 'react-native-svg';

import { formatCameraTransform, type Camera, type Size } from './camera';

interface MapCanvasProps {
  size: Size;
  /** Extends the drawing past each edge, so that a drag reveals map that is already drawn. */
  overscan?: number;
  children: ReactNode;
}

/** An SVG surface whose coordinates are layout points. */
export function MapCanvas({ size, overscan = 0, children }: MapCanvasProps): ReactElement {
  const width = size.width + 2 * overscan;
  const height = size.height + 2 * overscan;
  return (
    <View aria-hidden style={[styles.canvas, { top: -overscan, left: -overscan, width, height }]}>
      <Svg width={width} height={height} viewBox={`${-overscan} ${-overscan} ${width} ${height}`}>
        <G strokeLinecap="round" strokeLinejoin="round">
          {children}
        </G>
      </Svg>
    </View>
  );
}

/** Draws `children`, whose coordinates are plane meters, on a `MapCanvas`. */
export function CameraGroup({
  camera,
  children,
}: {
  camera: Camera;
  children: ReactNode;
}): ReactElement {
  return <G transform={formatCameraTransform(camera)}>{children}</G>;
}

const styles = StyleSheet.create({
  canvas: { position: 'absolute', pointerEvents: 'none' },
});
