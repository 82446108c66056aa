import { calculateTotalPar, splitIntoNines, type CardHole } from '@tap-in/golf-rules';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card, Icon, Text, Touchable, type IconName } from '@/components/common';
import { createThemedStyles, radii, sizes, spacing } from '@/theme';

import { FigureCell } from './gridCells';
import { NINE_TOTAL_LABELS } from './scoreLabels';

export interface GridColumn {
  key: string;
  title: string;
  /** Drawn in gold before `title`. */
  icon?: IconName;
  /** The column's share of the width. The Hole column has 1. */
  flex: number;
  renderHole: (hole: CardHole) => ReactNode;
  /** The cell of Out, In or Total, which covers `holes`. */
  renderTotal?: (holes: readonly CardHole[], row: { label: string; isLast: boolean }) => ReactNode;
  /** The column's part of a row's spoken label. */
  describeHole: (hole: CardHole) => string | null;
}

const LEADING_COLUMNS: GridColumn[] = [
  {
    key: 'hole',
    title: 'Hole',
    flex: 1,
    renderHole: ({ number }) => <Text variant="figureTiny">{number}</Text>,
    renderTotal: (_holes, { label }) => (
      <Text variant="captionStrong" maxFontSizeMultiplier={1}>
        {label}
      </Text>
    ),
    describeHole: ({ number }) => `Hole ${number}`,
  },
  {
    key: 'par',
    title: 'Par',
    flex: 0.8,
    renderHole: ({ par }) => <FigureCell value={par} />,
    renderTotal: (holes) => <FigureCell value={calculateTotalPar(holes)} />,
    describeHole: ({ par }) => `par ${par ?? 'unknown'}`,
  },
];

interface GridCellsProps {
  columns: readonly GridColumn[];
  isHeading?: boolean;
  renderCell: (column: GridColumn) => ReactNode;
}

function GridCells({ columns, isHeading, renderCell }: GridCellsProps): ReactElement[] {
  const styles = useStyles();
  const divider = isHeading ? styles.headingDivider : styles.divider;
  return columns.map((column, index) => (
    <View key={column.key} style={[styles.cell, index > 0 && divider, { flex: column.flex }]}>
      {renderCell(column)}
    </View>
  ));
}

function renderHeading({ icon, title }: GridColumn): ReactElement {
  return (
    <>
      {icon && <Icon name={icon} size={14} color="gold" />}
      <Text
        variant="micro"
        color="onBrand"
        align="center"
        numberOfLines={title.split('\n').length}
        maxFontSizeMultiplier={1}
        style={{ flexShrink: 1 }}
      >
        {title}
      </Text>
    </>
  );
}

interface ScorecardGridProps {
  card: readonly CardHole[];
  /** The columns after Hole and Par. */
  columns: readonly GridColumn[];
  highlightedHole?: number | null;
  onHolePress?: (holeNumber: number) => void;
}

/** The full card: a row for each hole, with Out, In and Total. It grows to fill its container. */
export function ScorecardGrid({
  card,
  columns: trailingColumns,
  highlightedHole,
  onHolePress,
}: ScorecardGridProps): ReactElement {
  const styles = useStyles();
  const columns = [...LEADING_COLUMNS, ...trailingColumns];
  const nines = splitIntoNines(card);

  function renderHoleRow(hole: CardHole): ReactElement {
    const rowProps = {
      'aria-label': columns.flatMap((column) => column.describeHole(hole) ?? []).join(', '),
      style: [styles.row, hole.number === highlightedHole && styles.highlightedRow],
      children: <GridCells columns={columns} renderCell={(column) => column.renderHole(hole)} />,
    };
    return onHolePress ? (
      <Touchable key={hole.number} onPress={() => onHolePress(hole.number)} {...rowProps} />
    ) : (
      <View key={hole.number} accessible role="group" {...rowProps} />
    );
  }

  function renderTotalRow(label: string, holes: readonly CardHole[]): ReactElement {
    const isLast = holes === card;
    return (
      <View accessible style={[styles.row, styles.totalRow, isLast && styles.lastRow]}>
        <GridCells
          columns={columns}
          renderCell={(column) => column.renderTotal?.(holes, { label, isLast })}
        />
      </View>
    );
  }

  return (
    <Card isFlush style={styles.grid}>
      <View aria-hidden style={styles.headingRow}>
        <GridCells columns={columns} isHeading renderCell={renderHeading} />
      </View>
      {nines.map(({ name, holes }) => (
        <Fragment key={name}>
          {holes.map(renderHoleRow)}
          {nines.length > 1 && renderTotalRow(NINE_TOTAL_LABELS[name], holes)}
        </Fragment>
      ))}
      {renderTotalRow('Total', card)}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { flexGrow: 1, borderRadius: radii.key },
  headingRow: { flexDirection: 'row', minHeight: 38, backgroundColor: colors.brand },
  row: {
    flexGrow: 1,
    // A shared basis keeps blank rows as tall as scored ones.
    flexBasis: 23,
    flexDirection: 'row',
    borderTopWidth: sizes.hairline,
    borderColor: colors.outlineVariant,
  },
  highlightedRow: { backgroundColor: colors.primaryContainer },
  totalRow: { backgroundColor: colors.surfaceVariant },
  lastRow: { flexBasis: 34 },
  cell: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.xxs },
  divider: { borderLeftWidth: sizes.hairline, borderColor: colors.outlineVariant },
  headingDivider: { borderLeftWidth: sizes.hairline, borderColor: colors.brandTint },
}));
