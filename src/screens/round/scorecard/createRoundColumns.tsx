import {
  calculateFairwayRate,
  calculateScorecard,
  calculateSuccessRate,
  calculateTotals,
  getCardHole,
  getHoleScore,
  tallyHoles,
  type Round,
  type Scorecard,
  type ScorecardHole,
} from '@tap-in/golf-rules';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common';
import { FigureCell } from '@/components/scorecard/gridCells';
import { FAIRWAY_ICONS } from '@/components/scorecard/keypad/FairwayKeys';
import type { GridColumn } from '@/components/scorecard/ScorecardGrid';
import { createScoreColumn, selectScoredHoles } from '@/components/scorecard/scoreColumn';
import { formatPercent } from '@/utils/formatNumbers';

interface DetailColumn<Value> extends Pick<GridColumn, 'title' | 'flex'> {
  getValue: (hole: ScorecardHole) => Value | null;
  renderValue?: (value: Value) => ReactNode;
  getTotal?: (holes: ScorecardHole[]) => string | number | null;
}

function createDetailColumn<Value extends string | number>(
  scorecard: Scorecard,
  { title, flex, getValue, renderValue, getTotal }: DetailColumn<Value>,
): GridColumn {
  return {
    key: title,
    title,
    flex,
    renderHole({ number }) {
      const value = getValue(getCardHole(scorecard.holes, number));
      return value !== null && (renderValue?.(value) ?? <FigureCell value={value} />);
    },
    renderTotal: (holes) =>
      getTotal && <FigureCell value={getTotal(selectScoredHoles(scorecard, holes))} />,
    describeHole({ number }) {
      const value = getValue(getCardHole(scorecard.holes, number));
      return value === null ? null : `${title.replace('\n', ' ')} ${value}`;
    },
  };
}

function formatRate(rate: number | null): string | null {
  return rate === null ? null : formatPercent(rate);
}

function createTrackingColumns(scorecard: Scorecard): GridColumn[] {
  return [
    createDetailColumn(scorecard, {
      title: 'Putts',
      flex: 0.95,
      getValue: (hole) => hole.putts,
      getTotal: (holes) => calculateTotals(holes).putts,
    }),
    createDetailColumn(scorecard, {
      title: 'Fairway',
      flex: 1.3,
      getValue: (hole) => hole.fairway,
      renderValue: (fairway) => (
        <Icon
          name={FAIRWAY_ICONS[fairway]}
          size={16}
          color={fairway === 'hit' ? 'primary' : 'onSurfaceVariant'}
        />
      ),
      getTotal: (holes) => formatRate(calculateFairwayRate(tallyHoles(holes).fairways)),
    }),
    createDetailColumn(scorecard, {
      title: 'GIR',
      flex: 1,
      getValue({ isGreenInRegulation }) {
        if (isGreenInRegulation === null) return null;
        return isGreenInRegulation ? 'yes' : 'no';
      },
      renderValue: (value) =>
        value === 'yes' ? (
          <Icon name="check" size={16} color="primary" />
        ) : (
          <Icon name="close" size={13} color="onSurfaceVariant" />
        ),
      getTotal: (holes) => formatRate(calculateSuccessRate(tallyHoles(holes).greens)),
    }),
  ];
}

function addNoteMarkers(column: GridColumn, round: Round): GridColumn {
  return {
    ...column,
    renderHole: (hole) => (
      <>
        {getHoleScore(round, hole.number).note !== '' && (
          <View style={styles.noteMarker}>
            <Icon name="pencil" size={11} color="onSurfaceVariant" />
          </View>
        )}
        {column.renderHole(hole)}
      </>
    ),
  };
}

/** The columns of one golfer's card. A column that can have no values is left out. */
export function createRoundColumns(round: Round, nextHole: number | null): GridColumn[] {
  const scorecard = calculateScorecard(round);
  const hasTrackingColumns =
    round.setup.isTrackingPuttsAndFairways ||
    scorecard.holes.some((hole) => hole.putts !== null || hole.fairway !== null);
  const columns: GridColumn[] = [];

  // A phone is too narrow for the yardage beside the tracking columns.
  if (!hasTrackingColumns && scorecard.holes.some((hole) => hole.yards !== null)) {
    columns.push(
      createDetailColumn(scorecard, { title: 'Yards', flex: 1, getValue: (hole) => hole.yards }),
    );
  }
  if (scorecard.holes.some((hole) => hole.strokeIndex !== null)) {
    columns.push(
      createDetailColumn(scorecard, {
        title: 'Stroke\nindex',
        flex: 1.15,
        getValue: (hole) => hole.strokeIndex,
      }),
    );
  }
  columns.push(addNoteMarkers(createScoreColumn(scorecard, nextHole), round));
  if (scorecard.courseHandicap !== null) {
    columns.push(
      createDetailColumn(scorecard, {
        title: 'Net',
        flex: 0.85,
        getValue: (hole) => hole.net,
        getTotal: (holes) => calculateTotals(holes).net,
      }),
    );
  }
  if (hasTrackingColumns) columns.push(...createTrackingColumns(scorecard));
  return columns;
}

const styles = StyleSheet.create({
  noteMarker: { position: 'absolute', left: 3 },
});
