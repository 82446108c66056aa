import { adaptInvitedTee, type TeeSnapshot } from '@tap-in/golf-rules';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import {
  Avatar,
  Button,
  Column,
  HeroLayout,
  ListRow,
  Row,
  RowGroup,
  SwitchRow,
  Text,
} from '@/components/common';
import { usePreferredTeeId } from '@/components/courses/usePreferredTeeId';
import { useRoundStart } from '@/components/courses/useRoundStart';
import { CourseArtwork } from '@/components/map/CourseArtwork';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { GroupInvitation } from '@/services/api/api';
import { selectAccount } from '@/store/account/accountSlice';
import { acceptInvitation, declineInvitation } from '@/store/groups/invitationActions';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { HOLE_SELECTION_LABELS } from '@/utils/formatGolf';
import { getFirstName, joinDetails } from '@/utils/formatText';

import { getStatusLabel } from './players/playerDetails';
import { TeeField } from './players/TeeField';
import { useCourseLayout } from './useCourseLayout';
import { CourseHandicapCard } from '../setup/CourseHandicapCard';

function InvitationHeading({ invitation }: { invitation: GroupInvitation }): ReactElement {
  const { owner, courseName, holesPlayed, startingHole } = invitation;
  return (
    <Column gap="xxs" style={styles.heading}>
      <Text variant="label" color="onBrandVariant">
        {getFirstName(owner.displayName)} invited you to play
      </Text>
      <Text role="heading" variant="title" color="onBrand">
        {courseName}
      </Text>
      <Text color="onBrandVariant">
        {joinDetails(HOLE_SELECTION_LABELS[holesPlayed], `starting on ${startingHole}`)}
      </Text>
    </Column>
  );
}

function OtherPlayers({ invitation }: { invitation: GroupInvitation }): ReactElement {
  const accountId = useAppSelector(selectAccount).id;
  const { owner, players } = invitation;
  return (
    <RowGroup>
      {players
        .filter(({ userId }) => userId !== accountId)
        .map((player) => (
          <ListRow
            key={player.slot}
            leading={<Avatar name={player.name} />}
            title={player.name}
            subtitle={player.userId === owner.id ? `@${owner.username}` : undefined}
            value={getStatusLabel(player)}
          />
        ))}
    </RowGroup>
  );
}

interface InvitationDetailsProps {
  invitation: GroupInvitation;
  /** Called before the answer is saved. */
  onAnswer: () => void;
}

/** Who is playing, the golfer's own tee and handicap, and the two answers. */
export function InvitationDetails({ invitation, onAnswer }: InvitationDetailsProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { requestStartWith, promptSheet } = useRoundStart();
  const { groupId, courseId, courseName, holesPlayed } = invitation;
  const [chosenTee, setChosenTee] = useState<TeeSnapshot>();
  const [manualCourseHandicap, setManualCourseHandicap] = useState<number | null>(null);
  const [countsForHandicap, setCountsForHandicap] = useState(true);
  const layout = useCourseLayout({ courseId, holesPlayed, card: invitation.tee.card });
  const preferredTeeId = usePreferredTeeId({ id: courseId });
  const tee =
    chosenTee ??
    (layout ? adaptInvitedTee(invitation.tee, layout, preferredTeeId) : invitation.tee);

  function handleAccept(): void {
    onAnswer();
    const choices = { ...tee, manualCourseHandicap, countsForHandicap };
    requestStartWith((roundId) => acceptInvitation(roundId, invitation, choices));
  }

  function handleDecline(): void {
    onAnswer();
    navigation.goBack();
    void dispatch(declineInvitation(groupId));
  }

  return (
    <HeroLayout
      title="Group round"
      artwork={<CourseArtwork courseId={courseId} variant="backdrop" />}
      hero={<InvitationHeading invitation={invitation} />}
      footer={
        <Row gap="sm">
          <Button label="Decline" variant="dangerText" onPress={handleDecline} />
          <Button label="Accept and tee off" onPress={handleAccept} style={styles.acceptButton} />
        </Row>
      }
    >
      <OtherPlayers invitation={invitation} />
      <TeeField layout={layout} value={tee} onChange={setChosenTee} />
      <CourseHandicapCard
        snapshot={{ ...tee, courseName, holesPlayed }}
        manualCourseHandicap={manualCourseHandicap}
        onManualChange={setManualCourseHandicap}
      />
      <RowGroup>
        <SwitchRow
          title="Counts for handicap"
          isOn={countsForHandicap}
          onChange={setCountsForHandicap}
        />
      </RowGroup>
      {promptSheet}
    </HeroLayout>
  );
}

const styles = StyleSheet.create({
  heading: { maxWidth: '74%' },
  acceptButton: { flex: 1 },
});
