import type { HoleMemory } from '@tap-in/golf-rules';
import { useState, type ReactElement } from 'react';

import { Icon, Row, Text, Touchable } from '@/components/common';
import { createThemedStyles, fontFamilies, radii, sizes, spacing } from '@/theme';

import { HoleMemorySheet } from './HoleMemorySheet';

const PILL_HEIGHT = 34;

interface HoleMemoryPillProps {
  memory: HoleMemory;
  holeNumber: number;
}

/** The last and the best score over the map. It opens the rest of the hole's history. */
export function HoleMemoryPill({ memory, holeNumber }: HoleMemoryPillProps): ReactElement {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const {
    results: [last],
    bestStrokes,
    lastWithNote,
  } = memory;

  function renderFigure(figure: number | string): ReactElement {
    return (
      <Text variant="caption" color="onBrand" style={styles.figure}>
        {figure}
      </Text>
    );
  }

  return (
    <>
      <Touchable onPress={() => setIsOpen(true)} style={styles.target}>
        <Row gap="sm" style={styles.pill}>
          <Icon name="history" size={18} color="gold" label="Hole memory" />
          <Text variant="caption" color="onBrand">
            {last ? <>Last time {renderFigure(last.strokes ?? 'picked up')}</> : 'First time'}
            {bestStrokes !== null && <> · best {renderFigure(bestStrokes)}</>}
          </Text>
          {lastWithNote && (
            <Icon name="note-text-outline" size={16} color="gold" label="Has a note" />
          )}
        </Row>
      </Touchable>
      {isOpen && (
        <HoleMemorySheet memory={memory} holeNumber={holeNumber} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // The negative margin keeps a full touch target around the smaller pill.
  target: {
    minHeight: sizes.touchTarget,
    marginVertical: (PILL_HEIGHT - sizes.touchTarget) / 2,
    justifyContent: 'center',
  },
  pill: {
    minHeight: PILL_HEIGHT,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.overlay,
  },
  figure: { fontFamily: fontFamilies.bold },
}));
