import type { RoundSummary, Scorecard } from '@tap-in/golf-rules';
import { useRef, useTransition, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button, Card, Column, FigureRow, Icon, Row, Sheet, Text } from '@/components/common';
import { CourseArtwork } from '@/components/map/CourseArtwork';
import { ScoreHeadline } from '@/components/rounds/ScoreHeadline';
import { formatRoundDetails, listSummaryFigures } from '@/components/rounds/summaryText';
import { ScorecardTable } from '@/components/scorecard/ScorecardTable';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch } from '@/store/hooks';
import { showSnackbar } from '@/store/snackbarSlice';
import { createThemedStyles, spacing } from '@/theme';

interface ShareRoundSheetProps {
  summary: RoundSummary;
  scorecard: Scorecard;
  onClose: () => void;
}

/** Previews the round as a picture and passes it to the system's share sheet. */
export function ShareRoundSheet({
  summary,
  scorecard,
  onClose,
}: ShareRoundSheetProps): ReactElement {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { shareService, crashReporter } = useServices();
  const pictureRef = useRef<View>(null);
  const [isSharing, startSharing] = useTransition();

  async function sharePicture(): Promise<void> {
    if (!pictureRef.current) return;
    try {
      await shareService.shareImage(pictureRef.current);
      onClose();
    } catch (error) {
      crashReporter.reportError(error);
      dispatch(showSnackbar("The image couldn't be shared. Please try again."));
    }
  }

  return (
    <Sheet
      title="Share this round"
      onClose={onClose}
      footer={
        <Button
          label="Share image"
          icon="share-variant"
          isLoading={isSharing}
          onPress={() => startSharing(sharePicture)}
        />
      }
    >
      <Card isFlush>
        <View ref={pictureRef} collapsable={false} style={styles.picture}>
          <Column style={styles.hero}>
            <CourseArtwork courseId={summary.courseId} variant="backdrop" />
            <Text variant="titleSmall" color="onBrand" numberOfLines={2}>
              {summary.courseName}
            </Text>
            <Text variant="caption" color="onBrandVariant">
              {formatRoundDetails(summary)}
            </Text>
            <ScoreHeadline summary={summary} />
          </Column>
          <Column gap="md" style={styles.details}>
            <FigureRow figures={listSummaryFigures(summary)} />
            {!summary.isPastScore && <ScorecardTable scorecard={scorecard} />}
            <Row gap="xs">
              <Icon name="golf" size={20} color="primary" />
              <Text variant="titleSmall" color="primary">
                Tap-In
              </Text>
              <Text variant="micro" color="onSurfaceVariant" align="right" style={styles.credit}>
                Map © OpenStreetMap contributors
              </Text>
            </Row>
          </Column>
        </View>
      </Card>
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  picture: { backgroundColor: colors.background },
  hero: { padding: spacing.lg, paddingBottom: spacing.xs, backgroundColor: colors.brand },
  details: { padding: spacing.md },
  credit: { flex: 1, fontSize: 10 },
}));
