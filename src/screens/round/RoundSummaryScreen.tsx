import { calculateScorecard, summarizeRound, type Round } from '@tap-in/golf-rules';
import { useEffect, useState, type ReactElement } from 'react';

import { FigureRow, HeroLayout, IconButton, Notice, TapGuard } from '@/components/common';
import { GroupResultNotice } from '@/components/group/GroupResultNotice';
import { RoundIndexNotice } from '@/components/handicap/RoundIndexNotice';
import { CourseArtwork } from '@/components/map/CourseArtwork';
import { RoundLoader } from '@/components/rounds/RoundLoader';
import { ScoreHeadline } from '@/components/rounds/ScoreHeadline';
import { formatRoundDetails, listSummaryFigures } from '@/components/rounds/summaryText';
import { ScorecardTable } from '@/components/scorecard/ScorecardTable';
import { PostReactionsRow } from '@/components/social/PostReactionsRow';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { ScreenProps } from '@/navigation/routes';
import { useAppDispatch } from '@/store/hooks';
import { setRoundNote } from '@/store/rounds/roundActions';
import { isRoundOpen } from '@/store/rounds/roundsSlice';

import { HoleEditSheet } from './HoleEditSheet';
import { NoteField } from './NoteField';
import { RoundLinks } from './summary/RoundLinks';
import { ShareRoundSheet } from './summary/ShareRoundSheet';
import { SummaryActions } from './summary/SummaryActions';
import { VisibilityControl } from './summary/VisibilityControl';

function FinishedRound({ round }: { round: Round }): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const [editedHole, setEditedHole] = useState<number | null>(null);
  const [isSharing, setIsSharing] = useState(false);
  const summary = summarizeRound(round);
  const scorecard = calculateScorecard(round);
  const isOpen = isRoundOpen(round);

  // A finish that SQLite could not store is undone, which returns the golfer to the round.
  useEffect(() => {
    if (isOpen) navigation.replace('HolePlay', { roundId: round.id });
  }, [navigation, round.id, isOpen]);

  return (
    <HeroLayout
      variant="modal"
      title={summary.courseName}
      subtitle={formatRoundDetails(summary)}
      actions={
        <IconButton
          icon="share-variant"
          label="Share round"
          color="onBrand"
          onPress={() => setIsSharing(true)}
        />
      }
      artwork={<CourseArtwork courseId={summary.courseId} variant="backdrop" />}
      hero={<ScoreHeadline summary={summary} />}
      footer={
        <>
          {/* Until the round is posted, its audience stays in view beside Post. */}
          {!summary.isPastScore && !summary.isPosted && (
            <TapGuard>
              <VisibilityControl round={round} />
            </TapGuard>
          )}
          <SummaryActions summary={summary} />
        </>
      }
    >
      <FigureRow figures={listSummaryFigures(summary)} />
      <RoundIndexNotice roundId={round.id} isBrief />
      {round.setup.groupId !== null && <GroupResultNotice round={round} />}
      {summary.isPastScore ? (
        <Notice
          icon="history"
          tone="neutral"
          title="Entered as a total"
          message="A past score has no holes, so it adds nothing to your fairways, greens or putting."
        />
      ) : (
        <>
          <ScorecardTable scorecard={scorecard} onHolePress={setEditedHole} />
          <PostReactionsRow roundId={round.id} />
          <NoteField
            label="Add a note"
            note={round.sharing.note}
            onSave={(note) => dispatch(setRoundNote(round.id, note))}
          />
          {summary.isPosted && <VisibilityControl round={round} />}
          <RoundLinks round={round} onHolePress={setEditedHole} />
        </>
      )}
      {editedHole !== null && (
        <HoleEditSheet round={round} holeNumber={editedHole} onClose={() => setEditedHole(null)} />
      )}
      {isSharing && (
        <ShareRoundSheet
          summary={summary}
          scorecard={scorecard}
          onClose={() => setIsSharing(false)}
        />
      )}
    </HeroLayout>
  );
}

export function RoundSummaryScreen({ route }: ScreenProps<'RoundSummary'>): ReactElement {
  return (
    <RoundLoader roundId={route.params.roundId}>
      {(round) => <FinishedRound key={round.id} round={round} />}
    </RoundLoader>
  );
}
