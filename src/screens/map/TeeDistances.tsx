import { calculateGreenDistances } from '@tap-in/golf-rules';
import { useState, type ReactElement } from 'react';

import type { HoleLayout } from '@/components/map/holeLayout';
import { DistanceCard } from '@/components/map/rangefinder/DistanceCard';
import { HazardSheet } from '@/components/map/rangefinder/HazardSheet';
import { MissingGreenCard } from '@/components/map/rangefinder/MissingGreenCard';

/** The distances from the start of the mapped line of play, which needs no GPS. */
export function TeeDistances({ layout }: { layout: HoleLayout }): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const tee = layout.terrain?.hole.line[0];
  if (!layout.green) return <MissingGreenCard layout={layout} />;

  return (
    <>
      <DistanceCard
        distances={tee ? calculateGreenDistances(tee, layout.green) : null}
        status={{ icon: 'golf-tee', text: tee ? 'From the tee' : 'Tee isn’t mapped' }}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <HazardSheet layout={layout} position={null} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
