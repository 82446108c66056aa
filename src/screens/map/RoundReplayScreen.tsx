import {
  calculateScorecard,
  findAdjacentHole,
  getCardHole,
  getHoleScore,
  listHolesInPlayOrder,
  type Round,
} from '@tap-in/golf-rules';
import { useState, type ReactElement } from 'react';

import { Notice, Text } from '@/components/common';
import { EditShotSheet } from '@/components/map/shots/EditShotSheet';
import { ShotChips } from '@/components/map/shots/ShotChips';
import { useHoleLayout } from '@/components/map/useHoleLayout';
import { RoundLoader } from '@/components/rounds/RoundLoader';
import { describeHoleScore } from '@/components/scorecard/scoreLabels';
import { ScoreMark } from '@/components/scorecard/ScoreMark';
import type { ScreenProps } from '@/navigation/routes';
import { BLANK } from '@/utils/formatNumbers';

import { HoleStrip } from './HoleStrip';
import { MapPanel } from './MapPanel';
import { MapScreenLayout } from './MapScreenLayout';
import { ReplayHoleResult } from './ReplayHoleResult';

function RoundReplay({ round }: { round: Round }): ReactElement {
  const scorecard = calculateScorecard(round);
  const holes = listHolesInPlayOrder(round.setup).map((number) =>
    getCardHole(scorecard.holes, number),
  );
  const [holeNumber, setHoleNumber] = useState(round.setup.startingHole);
  const [editedShotId, setEditedShotId] = useState<string | null>(null);
  const hole = getCardHole(holes, holeNumber);
  const layout = useHoleLayout(hole.courseId, hole.courseHoleNumber);
  const { shots, note } = getHoleScore(round, holeNumber);

  return (
    <MapScreenLayout
      hole={hole}
      scene={layout && { layout, mode: 'replay', shots, tappedPoint: null }}
      onHoleChange={(offset) => setHoleNumber(findAdjacentHole(round.setup, holeNumber, offset))}
    >
      <MapPanel>
        <ReplayHoleResult hole={hole} playedHoles={holes.slice(0, holes.indexOf(hole) + 1)} />
        {note ? <Text numberOfLines={3}>{note}</Text> : null}
        {shots.length > 0 ? (
          <ShotChips key={holeNumber} shots={shots} onSelect={setEditedShotId} />
        ) : (
          <Notice
            icon="map-marker-outline"
            tone="neutral"
            message="No shots were marked on this hole."
          />
        )}
        <HoleStrip
          holes={holes.map((stripHole) => ({
            number: stripHole.number,
            spokenDetail: describeHoleScore(stripHole),
            detail:
              stripHole.gross === null ? (
                <Text color="onSurfaceVariant">{BLANK}</Text>
              ) : (
                <ScoreMark
                  strokes={stripHole.gross}
                  par={stripHole.par}
                  isPickedUp={stripHole.isPickedUp}
                  size={28}
                />
              ),
          }))}
          selectedHoleNumber={holeNumber}
          onSelect={setHoleNumber}
        />
      </MapPanel>
      {editedShotId && (
        <EditShotSheet
          round={round}
          holeNumber={holeNumber}
          shotId={editedShotId}
          onClose={() => setEditedShotId(null)}
        />
      )}
    </MapScreenLayout>
  );
}

export function RoundReplayScreen({ route }: ScreenProps<'RoundReplay'>): ReactElement {
  return (
    <RoundLoader roundId={route.params.roundId}>
      {(round) => <RoundReplay key={round.id} round={round} />}
    </RoundLoader>
  );
}
