import type { GreenDistances } from '@tap-in/golf-rules';
import type { ReactElement } from 'react';

import { Column, Icon, Row, Text, Touchable, type IconName } from '@/components/common';
import { createThemedStyles, radii, spacing } from '@/theme';
import { formatInteger } from '@/utils/formatNumbers';

/** The approximate area that the card covers, which a map keeps its hole and its labels out of. */
export const DISTANCE_CARD_SIZES = {
  regular: { width: 112, height: 196 },
  compact: { width: 164, height: 76 },
};

export interface DistanceStatus {
  icon: IconName;
  text: string;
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

export function DistanceCard({
  distances,
  status,
  isCompact,
  onPress,
}: DistanceCardProps): ReactElement {
  const styles = useStyles();
  const back = <EdgeFigure label="Back" yards={distances?.back ?? null} isCompact={isCompact} />;
  const front = <EdgeFigure label="Front" yards={distances?.front ?? null} isCompact={isCompact} />;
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
      {status && (
        <Row gap="xs">
          <Icon name={status.icon} size={14} color="gold" />
          <Text variant="micro" color="gold" style={!isCompact && styles.status}>
            {status.text}
          </Text>
        </Row>
      )}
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
  status: { maxWidth: 76 },
}));
