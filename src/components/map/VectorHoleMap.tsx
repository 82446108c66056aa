import type { GeoPoint } from '@tap-in/golf-rules';
import type { ReactElement } from 'react';

import { formatCount } from '@/utils/formatNumbers';

import type { HoleView } from './drawing/holeView';
import { CameraGroup, MapCanvas } from './drawing/MapCanvas';
import { RangeRings } from './drawing/RangeRings';
import { HoleTerrain } from './drawing/Terrain';
import { ZoomableView, type ZoomableViewProps } from './drawing/ZoomableView';
import type { ScreenBox } from './overlay/labelLayout';
import type { HoleScene } from './overlay/useHoleOverlay';
import { VectorOverlay } from './overlay/VectorOverlay';

const FULL_SCREEN_OVERSCAN = 120;

export interface HoleMapProps {
  scene: HoleScene;
  view: HoleView;
  /** The parts of the map that the screen's controls cover, which labels avoid. */
  coveredBoxes: readonly ScreenBox[];
  onTap: (position: GeoPoint) => void;
}

function describeScene({ layout, shots }: HoleScene): string {
  const bunkers = layout.terrain
    ? formatCount(layout.terrain.hole.bunkers.length, 'bunker')
    : 'no outline';
  return `Hole map with ${bunkers} and ${formatCount(shots.length, 'marked shot')}`;
}

export function VectorHoleMap({
  scene,
  view: { size, projection, camera },
  coveredBoxes,
  isEmbedded,
  onTap,
  onGestureEnd,
}: HoleMapProps & Pick<ZoomableViewProps, 'isEmbedded' | 'onGestureEnd'>): ReactElement {
  const { terrain, green } = scene.layout;
  return (
    <ZoomableView
      spokenSummary={describeScene(scene)}
      size={size}
      camera={camera}
      isEmbedded={isEmbedded}
      onTap={(point) => onTap(projection.unprojectPoint(point))}
      onGestureEnd={onGestureEnd}
      renderMap={(zoomedCamera) => (
        <>
          <MapCanvas size={size} overscan={isEmbedded ? 0 : FULL_SCREEN_OVERSCAN}>
            <CameraGroup camera={zoomedCamera}>
              {terrain && <HoleTerrain course={terrain.course} hole={terrain.hole} />}
              {!terrain && green && <RangeRings center={projection.projectPoint(green.center)} />}
            </CameraGroup>
          </MapCanvas>
          <VectorOverlay
            scene={scene}
            size={size}
            projection={projection}
            camera={zoomedCamera}
            coveredBoxes={coveredBoxes}
          />
        </>
      )}
    />
  );
}
