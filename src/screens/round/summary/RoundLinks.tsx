import { getHoleScore, type Round } from '@tap-in/golf-rules';
import { useState, type ReactElement } from 'react';

import { ListRow, RowGroup, SectionHeader } from '@/components/common';
import { formatSetupDetails } from '@/components/rounds/roundLabels';
import { RoundTeeSheet } from '@/components/rounds/RoundTeeSheet';
import { useAppNavigation } from '@/hooks/useAppNavigation';

interface RoundLinksProps {
  round: Round;
  onHolePress: (holeNumber: number) => void;
}

/** The other views of a round that was played hole by hole, its tee and its hole notes. */
export function RoundLinks({ round, onHolePress }: RoundLinksProps): ReactElement {
  const navigation = useAppNavigation();
  const [isChangingTee, setIsChangingTee] = useState(false);
  const roundId = round.id;
  const holesWithNotes = round.setup.card
    .map(({ number }) => getHoleScore(round, number))
    .filter(({ note }) => note.trim() !== '');

  return (
    <>
      <RowGroup>
        <ListRow
          icon="grid"
          title="Full scorecard"
          subtitle={formatSetupDetails(round.setup)}
          onPress={() => navigation.navigate('Scorecard', { roundId })}
        />
        <ListRow
          icon="map-marker-path"
          title="Replay on the map"
          onPress={() => navigation.navigate('RoundReplay', { roundId })}
        />
        <ListRow icon="golf-tee" title="Change tees" onPress={() => setIsChangingTee(true)} />
      </RowGroup>
      {isChangingTee && <RoundTeeSheet round={round} onClose={() => setIsChangingTee(false)} />}
      {holesWithNotes.length > 0 && (
        <>
          <SectionHeader title="Hole notes" />
          <RowGroup>
            {holesWithNotes.map(({ holeNumber, note }) => (
              <ListRow
                key={holeNumber}
                title={`Hole ${holeNumber}`}
                subtitle={note}
                onPress={() => onHolePress(holeNumber)}
              />
            ))}
          </RowGroup>
        </>
      )}
    </>
  );
}
