import { getCardHole, getHoleScore, type Round } from '@tap-in/golf-rules';
import { memo, type ReactElement } from 'react';
import { shallowEqual } from 'react-redux';

import { useHoleHeaderInset } from '@/components/map/HoleHeader';
import { LiveHoleMap } from '@/components/map/LiveHoleMap';
import { HoleMemoryPill } from '@/components/premium/holeMemory/HoleMemoryPill';
import { useHoleMemory } from '@/components/premium/holeMemory/useHoleMemory';

interface PlayMapProps {
  round: Round;
}

function listMapInputs({ round }: PlayMapProps): unknown[] {
  const { currentHole } = round.progress;
  return [round.id, round.setup, currentHole, ...getHoleScore(round, currentHole).shots];
}

/** Everything above the score panel. It skips the render of a score, so its `round` has stale scores. */
export const PlayMap = memo(
  function PlayMap({ round }: PlayMapProps): ReactElement {
    const hole = getCardHole(round.setup.card, round.progress.currentHole);
    const memory = useHoleMemory(hole);
    return (
      <LiveHoleMap
        round={round}
        topInset={useHoleHeaderInset()}
        accessory={memory && <HoleMemoryPill memory={memory} holeNumber={hole.number} />}
        ghostShots={memory?.lastWithShots?.shots}
      />
    );
  },
  (previous, next) => shallowEqual(listMapInputs(previous), listMapInputs(next)),
);
