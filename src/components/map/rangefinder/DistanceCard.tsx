import type { GreenDistances } from '@tap-in/golf-rules';
import type { ReactElement } from 'react';

import { Column, Icon, Row, Text, Touchable, type IconName } from '@/components/common';
import { createThemedStyles, radii, spacing } from '@/theme';
import { formatInteger } from '@/utils/formatNumbers';

/** The approximate area that the card covers, which a map keeps its hole and its labels out of. */
export const DISTANCE_CARD_SIZES = {
  regular: { width: 116, height: 216 },
  compact: { width: 164, height: 92 },
};

/** The space that a pill under the card takes, with its gap. */
export const ACCESSORY_SIZE = { width: 188, height: 44 };

export interface DistanceStatus {
  icon: IconName;
  text: string;
  /** Draws the status as a button, when pressing the card acts on it. */
  isAction?: boolean;
}

interface DistanceCardProps {
  distances: GreenDistances | null;
  status: DistanceStatus | null;
  /** Puts back and front beside the center figure, for a low map. */
  isCompact?: boolean;
  onPress: () => void;
}

function describeDistances(distances: GreenDistances | null): string {
  if (!distances) return 'No distances';
  const { front, center, back } = distances;
  return front === null
    ? `Center ${center} yards`
    : `Front ${front}, center ${center}, back ${back} yards`;
}

interface EdgeFigureProps {
  label: string;
  yards: number | null;
  isCompact?: boolean;
}

function EdgeFigure({ label, yards, isCompact }: EdgeFigureProps): ReactElement {
  const Stack = isCompact ? Row : Column;
  return (
    <Stack gap={isCompact ? 'xs' : undefined} justify="space-between">
      <Text variant="micro" color="onBrandVariant">
        {label}
      </Text>
      <Text variant={isCompact ? 'figureSmall' : 'figure'} color="onBrand">
        {formatInteger(yards)}
      </Text>
    </Stack>
  );
}

function StatusLine({
  icon,
  text,
  isAction,
  isCompact,
}: DistanceStatus & { isCompact?: boolean }): ReactElement {
  const styles = useStyles();
  const color = isAction ? 'onGold' : 'gold';
  return (
    <Row gap="xs" style={isAction && styles.action}>
      <Icon name={icon} size={14} color={color} />
      <Text variant="micro" color={color} style={!isCompact && styles.status}>
        {text}
      </Text>
    </Row>
  );
}

export function DistanceCard({
  distances,
  status,
  isCompact,
  onPress,
}: DistanceCardProps): ReactElement {
  const styles = useStyles();
  const hasEdges = distances?.front !== null;
  const back = hasEdges && (
    <EdgeFigure label="Back" yards={distances?.back ?? null} isCompact={isCompact} />
  );
  const front = hasEdges && (
    <EdgeFigure label="Front" yards={distances?.front ?? null} isCompact={isCompact} />
  );
  const center = (
    <Column>
      <Text variant="micro" color="onBrandVariant">
        Center · yd
      </Text>
      <Text variant={isCompact || !distances ? 'figureLarge' : 'figureXLarge'} color="onBrand">
        {formatInteger(distances?.center ?? null)}
      </Text>
    </Column>
  );

  return (
    <Touchable
      aria-label={[describeDistances(distances), status?.text].filter(Boolean).join(', ')}
      onPress={() => onPress()}
      style={[styles.card, isCompact && styles.compactCard]}
    >
      {isCompact ? (
        <Row gap="md" justify="space-between">
          {center}
          <Column>
            {back}
            {front}
          </Column>
        </Row>
      ) : (
        <Column gap="xxs">
          {back}
          {center}
          {front}
        </Column>
      )}
      {status && <StatusLine {...status} isCompact={isCompact} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    minWidth: DISTANCE_CARD_SIZES.regular.width,
    alignSelf: 'flex-start',
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.overlay,
  },
  compactCard: { minWidth: DISTANCE_CARD_SIZES.compact.width, gap: 0, paddingVertical: spacing.sm },
  action: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 6,
    borderRadius: radii.key,
    backgroundColor: colors.gold,
  },
  status: { maxWidth: 76 },
}));
