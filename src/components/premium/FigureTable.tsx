import type { ReactElement } from 'react';

import { Column, Row, Text } from '@/components/common';
import { createThemedStyles, radii, spacing } from '@/theme';

interface FigureTableRow {
  /** One for each heading. The first identifies the row. */
  cells: string[];
  /** Under the first cell. */
  caption?: string;
  isHighlighted?: boolean;
}

interface FigureTableProps {
  headings: string[];
  rows: FigureTableRow[];
}

export function FigureTable({ headings, rows }: FigureTableProps): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="xxs" style={styles.table}>
      <Row aria-hidden gap="xs" align="flex-end" style={styles.row}>
        {headings.map((heading, index) => (
          <Column key={heading} flex={1}>
            <Text variant="micro" color="onSurfaceVariant" align={index === 0 ? 'left' : 'right'}>
              {heading}
            </Text>
          </Column>
        ))}
      </Row>
      {rows.map(({ cells, caption, isHighlighted }) => (
        <Row
          key={cells[0]}
          accessible
          role="group"
          aria-label={[...cells.map((cell, index) => `${headings[index]} ${cell}`), caption]
            .filter(Boolean)
            .join(', ')}
          gap="xs"
          style={[styles.row, isHighlighted && styles.highlightedRow]}
        >
          {cells.map((cell, index) => (
            <Column key={headings[index]} flex={1} align={index === 0 ? 'flex-start' : 'flex-end'}>
              <Text
                variant="figureSmall"
                color={isHighlighted ? 'onPrimaryContainer' : 'onSurface'}
              >
                {cell}
              </Text>
              {index === 0 && caption ? (
                <Text variant="caption" color="onSurfaceVariant">
                  {caption}
                </Text>
              ) : null}
            </Column>
          ))}
        </Row>
      ))}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  table: { marginHorizontal: -spacing.sm },
  row: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs, borderRadius: radii.mark },
  highlightedRow: { backgroundColor: colors.primaryContainer },
}));
