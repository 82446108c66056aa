import { isPresent } from '@tap-in/golf-rules';
import type { ReactElement } from 'react';

import type { SatelliteMapComponent, SatelliteMapProps } from '@/services/satelliteMap';

import { convertToPlanePoint, convertToScreenPoint } from '../drawing/camera';
import { useHoleOverlay } from '../overlay/useHoleOverlay';
import type { HoleMapProps } from '../VectorHoleMap';

interface SatelliteHoleMapProps
  extends HoleMapProps, Pick<SatelliteMapProps, 'cameraKey' | 'insets' | 'onGestureEnd'> {
  SatelliteMap: SatelliteMapComponent;
}

/** Shows the same ground at the same position as the vector map, so switching moves nothing. */
export function SatelliteHoleMap({
  SatelliteMap,
  scene,
  view: { size, bearingDegrees, projection, camera },
  coveredBoxes,
  ...mapProps
}: SatelliteHoleMapProps): ReactElement {
  const overlay = useHoleOverlay(scene, {
    width: size.width,
    coveredBoxes,
    locatePoint: (position) => convertToScreenPoint(projection.projectPoint(position), camera),
  });
  const hole = scene.layout.terrain?.hole;
  const polygons = hole ? [...hole.fairways, ...hole.tees, ...hole.bunkers, hole.green] : [];
  const { top, bottom } = mapProps.insets;
  const screenCenter = { x: size.width / 2, y: (top + size.height - bottom) / 2 };
  const center = projection.unprojectPoint(convertToPlanePoint(screenCenter, camera));

  return (
    <SatelliteMap
      {...mapProps}
      {...overlay}
      camera={{ center, bearingDegrees, metersPerPoint: 1 / camera.scale }}
      outlines={polygons.map((rings) => rings?.[0]).filter(isPresent)}
    />
  );
}
