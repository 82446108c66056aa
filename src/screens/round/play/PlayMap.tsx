import { getHoleScore, type Round } from '@tap-in/golf-rules';
import { memo, type ReactElement } from 'react';
import { shallowEqual } from 'react-redux';

import { useHoleHeaderInset } from '@/components/map/HoleHeader';
import { LiveHoleMap } from '@/components/map/LiveHoleMap';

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
    return <LiveHoleMap round={round} topInset={useHoleHeaderInset()} />;
  },
  (previous, next) => shallowEqual(listMapInputs(previous), listMapInputs(next)),
);
