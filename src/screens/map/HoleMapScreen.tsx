import {
  findAdjacentHole,
  getCardHole,
  getHoleScore,
  type GeoPoint,
  type Round,
} from '@tap-in/golf-rules';
import type { ReactElement } from 'react';

import { listHazards } from '@/components/map/holeLayout';
import { Rangefinder } from '@/components/map/rangefinder/Rangefinder';
import { useGpsTracking } from '@/components/map/rangefinder/useGpsTracking';
import { MarkShotButton } from '@/components/map/shots/MarkShotButton';
import { useHoleLayout } from '@/components/map/useHoleLayout';
import { useHoleState } from '@/components/map/useHoleState';
import { HoleMemoryPill } from '@/components/premium/holeMemory/HoleMemoryPill';
import { useHoleMemory } from '@/components/premium/holeMemory/useHoleMemory';
import { RoundLoader } from '@/components/rounds/RoundLoader';
import type { ScreenProps } from '@/navigation/routes';
import { useAppDispatch } from '@/store/hooks';
import { setCurrentHole } from '@/store/rounds/roundActions';

import { MapScreenLayout } from './MapScreenLayout';
import { ScoreSheet } from './ScoreSheet';

function HoleMap({ round }: { round: Round }): ReactElement {
  const dispatch = useAppDispatch();
  const hole = getCardHole(round.setup.card, round.progress.currentHole);
  const layout = useHoleLayout(hole.courseId, hole.courseHoleNumber);
  const hazards = layout && listHazards(layout);
  const { shots } = getHoleScore(round, hole.number);
  const [tappedPoint, setTappedPoint] = useHoleState<GeoPoint>(`${hole.number}/${shots.length}`);
  const memory = useHoleMemory(hole);
  const ghostShots = memory?.lastWithShots?.shots;
  useGpsTracking();

  return (
    <MapScreenLayout
      hole={hole}
      scene={layout && { layout, mode: 'play', shots, ghostShots, tappedPoint, hazards }}
      card={layout && <Rangefinder layout={layout} />}
      accessory={memory && <HoleMemoryPill memory={memory} holeNumber={hole.number} />}
      buttons={<MarkShotButton round={round} isIconOnly />}
      onTap={setTappedPoint}
      onHoleChange={(offset) =>
        void dispatch(setCurrentHole(round.id, findAdjacentHole(round.setup, hole.number, offset)))
      }
    >
      <ScoreSheet round={round} />
    </MapScreenLayout>
  );
}

export function HoleMapScreen({ route }: ScreenProps<'HoleMap'>): ReactElement {
  return (
    <RoundLoader roundId={route.params.roundId}>{(round) => <HoleMap round={round} />}</RoundLoader>
  );
}
