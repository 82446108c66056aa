import type { ReactElement } from 'react';

import { HillsScene } from './artwork/HillsScene';
import type { Size } from './drawing/camera';
import { MapCanvas } from './drawing/MapCanvas';

/** The hills, with their flag clear of the distances at the left and the buttons at the bottom. */
export function UnmappedHole({ size }: { size: Size }): ReactElement {
  return (
    <MapCanvas size={size}>
      <HillsScene
        size={size}
        cup={{ x: size.width * 0.66, y: size.height * 0.68 }}
        scale={Math.min(1.3, size.height / 400)}
      />
    </MapCanvas>
  );
}
