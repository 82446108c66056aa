import {
  getCardHole,
  getHoleScore,
  type GeoPoint,
  type Round,
  type Shot,
} from '@tap-in/golf-rules';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Column, IconButton } from '@/components/common';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { createThemedStyles, radii, sizes, spacing } from '@/theme';

import { fitHoleView } from './drawing/holeView';
import { useLayoutSize } from './drawing/useLayoutSize';
import { MapCredit } from './MapCredit';
import { ACCESSORY_SIZE, DISTANCE_CARD_SIZES } from './rangefinder/DistanceCard';
import { Rangefinder } from './rangefinder/Rangefinder';
import { useGpsTracking } from './rangefinder/useGpsTracking';
import { MarkShotButton } from './shots/MarkShotButton';
import { UnmappedHole } from './UnmappedHole';
import { useHoleLayout } from './useHoleLayout';
import { useHoleState } from './useHoleState';
import { VectorHoleMap } from './VectorHoleMap';

/** The heights under the header that the tall distance card, and the labeled Mark shot button, need. */
const MIN_HEIGHTS = { regularCard: 300, labeledButton: 190 };

interface LiveHoleMapProps {
  round: Round;
  /** The height that the status bar and the hole header cover: `useHoleHeaderInset()`. */
  topInset: number;
  /** Shown under the distances. */
  accessory?: ReactNode;
  /** The shots of an earlier round, drawn faint. */
  ghostShots?: readonly Shot[];
}

/**
 * The current hole of `round` with its distances and controls. It fills its parent, and expects the
 * panel below to overlap it by `radii.sheet`.
 */
export function LiveHoleMap({
  round,
  topInset,
  accessory,
  ghostShots,
}: LiveHoleMapProps): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const [size, handleLayout] = useLayoutSize();
  const { number, courseId, courseHoleNumber } = getCardHole(
    round.setup.card,
    round.progress.currentHole,
  );
  const layout = useHoleLayout(courseId, courseHoleNumber);
  const { shots } = getHoleScore(round, number);
  const [tappedPoint, setTappedPoint] = useHoleState<GeoPoint>(`${number}/${shots.length}`);
  useGpsTracking();

  const freeHeight = size
    ? size.height - radii.sheet - topInset - (accessory ? ACCESSORY_SIZE.height : 0)
    : Infinity;
  const isCompact = freeHeight < MIN_HEIGHTS.regularCard;
  const hasLabeledButton = freeHeight >= MIN_HEIGHTS.labeledButton;
  const cardBox = {
    x: spacing.md,
    y: topInset + spacing.sm,
    ...DISTANCE_CARD_SIZES[isCompact ? 'compact' : 'regular'],
  };
  const padding = {
    top: topInset + spacing.xl + spacing.xs,
    right: sizes.touchTarget + spacing.lg,
    bottom: radii.sheet + spacing.lg,
    left: DISTANCE_CARD_SIZES.compact.width + spacing.xxl,
  };
  const view = size && layout?.terrain && fitHoleView({ layout, shots, size, padding });

  return (
    <View onLayout={handleLayout} style={styles.frame}>
      {view && (
        <VectorHoleMap
          key={number}
          scene={{ layout, mode: 'play', shots, ghostShots, tappedPoint }}
          view={view}
          coveredBoxes={[
            cardBox,
            ...(accessory
              ? [{ x: cardBox.x, y: cardBox.y + cardBox.height, ...ACCESSORY_SIZE }]
              : []),
          ]}
          isEmbedded
          onTap={setTappedPoint}
        />
      )}
      {size && layout && !layout.terrain && <UnmappedHole size={size} />}
      <Column
        gap="sm"
        align="flex-start"
        style={[styles.controls, { top: cardBox.y, left: cardBox.x }]}
      >
        {layout && <Rangefinder layout={layout} isCompact={isCompact} />}
        {accessory}
      </Column>
      <Column gap="xs" align="flex-start" style={[styles.controls, styles.bottomLeft]}>
        {hasLabeledButton && <MarkShotButton round={round} />}
        <View style={styles.credit}>{layout?.terrain && <MapCredit />}</View>
      </Column>
      <Column gap="sm" style={[styles.controls, styles.bottomRight]}>
        {tappedPoint && hasLabeledButton && (
          <IconButton
            icon="close"
            label="Clear the tapped point"
            isOverlay
            onPress={() => setTappedPoint(null)}
          />
        )}
        {!hasLabeledButton && <MarkShotButton round={round} isIconOnly />}
        <IconButton
          icon="arrow-expand"
          label="Map view"
          isOverlay
          onPress={() => navigation.navigate('HoleMap', { roundId: round.id })}
        />
      </Column>
    </View>
  );
}

const useStyles = createThemedStyles(({ mapColors }) => ({
  frame: { flex: 1, backgroundColor: mapColors.land },
  controls: { position: 'absolute', pointerEvents: 'box-none' },
  bottomLeft: { left: spacing.md, bottom: radii.sheet + spacing.xs },
  bottomRight: { right: spacing.md, bottom: radii.sheet + spacing.xl },
  credit: { height: spacing.lg },
}));
