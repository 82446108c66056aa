import type { ReactElement } from 'react';

import { HillsScene } from './artwork/HillsScene';
import type { Size } from './drawing/camera';
import { MapCanvas } from './drawing/MapCanvas';

/** The hills, with their flag clear of the distances at the left and the buttons at the bottom. */
export function UnmappedHole({ size }: { size: Size }): ReactElement {
  return (
    <MapCanvas size={size}>
      <HillsScene
        hasSun
        size={size}
        cup={{ x: size.width * 0.62, y: size.height * 0.68 }}
        scale={Math.min(1.2, size.height / 520)}
      />
    </MapCanvas>
  );
}
