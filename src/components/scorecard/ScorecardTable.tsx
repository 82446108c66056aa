import {
  calculateTotals,
  splitIntoNines,
  type Nine,
  type Scorecard,
  type ScorecardHole,
} from '@tap-in/golf-rules';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Card, Row, Text, Touchable } from '@/components/common';
import { createThemedStyles, radii } from '@/theme';

import { describeHoleScore, NINE_TOTAL_LABELS } from './scoreLabels';
import { ScoreMark } from './ScoreMark';

/** Eleven columns share the width, so the text follows the system's size only this far. */
const MAX_FONT_SCALE = 1.15;

function CellText({ children }: { children: ReactNode }): ReactElement {
  return (
    <Text variant="caption" color="onSurfaceVariant" maxFontSizeMultiplier={MAX_FONT_SCALE}>
      {children ?? '–'}
    </Text>
  );
}

interface ColumnCellsProps {
  heading: string | number;
  par: ReactNode;
  score: ReactNode;
  putts: ReactNode;
  hasPutts: boolean;
}

function ColumnCells({ heading, par, score, putts, hasPutts }: ColumnCellsProps): ReactElement {
  const styles = useStyles();
  return (
    <>
      <View style={[styles.cell, styles.headingCell]}>
        <Text variant="captionStrong" color="onBrand" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {heading}
        </Text>
      </View>
      <View style={styles.cell}>
        <CellText>{par}</CellText>
      </View>
      <View style={[styles.cell, !hasPutts && styles.lastScoreCell]}>{score}</View>
      {hasPutts && (
        <View style={styles.cell}>
          <CellText>{putts}</CellText>
        </View>
      )}
    </>
  );
}

interface ColumnOptions {
  hasPutts: boolean;
  onHolePress?: (holeNumber: number) => void;
}

function HoleColumn({
  hole,
  hasPutts,
  onHolePress,
}: ColumnOptions & { hole: ScorecardHole }): ReactElement {
  const styles = useStyles();
  const { number, par, gross, putts, isPickedUp } = hole;
  const spokenLabel = `Hole ${number}, par ${par ?? 'unknown'}, ${describeHoleScore(hole)}`;
  const score =
    gross === null ? (
      <CellText>{gross}</CellText>
    ) : (
      <ScoreMark strokes={gross} par={par} isPickedUp={isPickedUp} size={23} />
    );
  const cells = (
    <ColumnCells heading={number} par={par} score={score} putts={putts} hasPutts={hasPutts} />
  );

  return onHolePress ? (
    <Touchable aria-label={spokenLabel} onPress={() => onHolePress(number)} style={styles.column}>
      {cells}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={spokenLabel} style={styles.column}>
      {cells}
    </View>
  );
}

function NineTable({
  nine,
  ...options
}: ColumnOptions & { nine: Nine<ScorecardHole> }): ReactElement {
  const styles = useStyles();
  const { par, gross, putts } = calculateTotals(nine.holes);
  const totalLabel = NINE_TOTAL_LABELS[nine.name];

  return (
    <Row align="flex-start">
      <View style={styles.headingBand} />
      <View aria-hidden style={styles.labelColumn}>
        <ColumnCells
          heading="Hole"
          par="Par"
          score={<CellText>Score</CellText>}
          putts="Putts"
          hasPutts={options.hasPutts}
        />
      </View>
      {nine.holes.map((hole) => (
        <HoleColumn key={hole.number} hole={hole} {...options} />
      ))}
      <View
        accessible
        role="group"
        aria-label={`${totalLabel}: ${gross ?? 'no score'}`}
        style={styles.totalColumn}
      >
        <ColumnCells
          heading={totalLabel}
          par={par}
          score={
            <Text variant="figureSmall" maxFontSizeMultiplier={1}>
              {gross ?? '–'}
            </Text>
          }
          putts={putts}
          hasPutts={options.hasPutts}
        />
      </View>
    </Row>
  );
}

interface ScorecardTableProps extends Pick<ColumnOptions, 'onHolePress'> {
  scorecard: Scorecard;
}

/** The compact card: each nine runs across, as on paper. */
export function ScorecardTable({ scorecard, onHolePress }: ScorecardTableProps): ReactElement {
  const styles = useStyles();
  return (
    <Card isFlush style={styles.card}>
      {splitIntoNines(scorecard.holes).map((nine) => (
        <NineTable
          key={nine.name}
          nine={nine}
          hasPutts={scorecard.totals.putts !== null}
          onHolePress={onHolePress}
        />
      ))}
    </Card>
  );
}

const CELL_HEIGHT = 27;

const useStyles = createThemedStyles(({ colors }) => ({
  card: { borderRadius: radii.key },
  labelColumn: { flex: 1.7 },
  column: { flex: 1 },
  totalColumn: { flex: 1.45 },
  cell: { minHeight: CELL_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  lastScoreCell: { marginBottom: 6 },
  headingCell: { backgroundColor: colors.brand },
  // Fills the seams that fractional column widths leave between the heading cells.
  headingBand: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: CELL_HEIGHT,
    backgroundColor: colors.brand,
  },
}));
