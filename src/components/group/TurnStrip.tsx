import { hasHole, isInGroup, type GroupPlayer, type Round } from '@tap-in/golf-rules';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/common';
import { spacing } from '@/theme';

import { getShortName } from './groupText';
import { TURN_BUTTON_HEIGHT, TurnButton } from './TurnButton';
import { useGroupPlayers } from './useGroupPlayers';
import { useGroupPolling } from './useGroupPolling';
import type { GroupTurn } from './useGroupTurn';

export const TURN_STRIP_HEIGHT = TURN_BUTTON_HEIGHT + 2 * spacing.sm;

interface TurnStripProps {
  round: Round;
  turn: GroupTurn;
  /** Called when the golfer taps a player. */
  onSelect?: () => void;
}

/** Every player's live score on the hole of `turn`. The selected player is the one the score keys enter. */
export function TurnStrip({ round, turn, onSelect }: TurnStripProps): ReactElement {
  const players = useGroupPlayers(round);
  useGroupPolling(round.setup.groupId);
  const { holeNumber } = turn.entry.hole;

  function selectPlayer(guestSlot: number | null): void {
    turn.selectPlayer(guestSlot);
    onSelect?.();
  }

  function renderButton(player: GroupPlayer): ReactElement {
    const isViewer = player === players[0];
    const guestSlot = isViewer ? null : player.slot;
    const isEditable = isViewer || (turn.hasGuests && player.userId === null);
    return (
      <TurnButton
        key={player.slot}
        player={player}
        name={getShortName(player, players)}
        holeNumber={holeNumber}
        isViewer={isViewer}
        isSelected={guestSlot === turn.guestSlot}
        onPress={isEditable ? () => selectPlayer(guestSlot) : undefined}
      />
    );
  }

  return (
    <Row role="group" aria-label="Players" style={styles.strip}>
      {players
        .filter((player) => isInGroup(player) && hasHole(player, holeNumber))
        .map(renderButton)}
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { minHeight: TURN_STRIP_HEIGHT, gap: spacing.xs },
});
