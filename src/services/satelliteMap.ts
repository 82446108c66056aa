import type { GeoPoint } from '@tap-in/golf-rules';
import type { ComponentType, ReactElement } from 'react';

export interface MapLine {
  id: string;
  points: GeoPoint[];
  /** A `shot` was played, a `ghost` is from an earlier round, and an `aim` is still to play. */
  kind: 'shot' | 'ghost' | 'aim';
}

export interface MapMarker {
  /** Changes with `content`, because Android draws a marker's view into a bitmap when it mounts. */
  id: string;
  position: GeoPoint;
  width: number;
  height: number;
  /** The point of the marker that sits on `position`, in fractions of its width and height. */
  anchor: { x: number; y: number };
  content: ReactElement;
}

/** What the vector map and the satellite view both draw over the ground. */
export interface MapOverlay {
  lines: MapLine[];
  /** Ordered from bottom to top. */
  markers: MapMarker[];
}

export interface SatelliteCamera {
  /** Shown in the middle of the area that `insets` leave uncovered. */
  center: GeoPoint;
  bearingDegrees: number;
  /** Ground meters per layout point. */
  metersPerPoint: number;
}

export interface SatelliteMapProps extends MapOverlay {
  camera: SatelliteCamera;
  /** The map returns to `camera` when this changes, and otherwise stays where the golfer moved it. */
  cameraKey: string;
  insets: { top: number; bottom: number };
  /** The rings of the hole's green, fairways, tees and bunkers. */
  outlines: GeoPoint[][];
  onTap: (position: GeoPoint) => void;
  onGestureEnd: () => void;
}

export type SatelliteMapComponent = ComponentType<SatelliteMapProps>;
