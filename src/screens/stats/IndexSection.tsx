import type { IndexedEntry } from '@tap-in/golf-rules';
import type { ReactElement } from 'react';

import { describeTrend } from '@/components/charts/chartSummaries';
import { LineChart } from '@/components/charts/LineChart';
import { Button, Card, Column, Icon, Row, Text, Touchable } from '@/components/common';
import { getEntryTitle } from '@/components/handicap/handicapText';
import { IndexProgressCard } from '@/components/handicap/IndexProgress';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppSelector } from '@/store/hooks';
import { selectHandicapRecord } from '@/store/rounds/roundSelectors';
import { formatShortDate } from '@/utils/formatDates';
import { formatHandicapIndex } from '@/utils/formatGolf';
import { joinDetails } from '@/utils/formatText';

import { IndexTrendBadge } from './IndexTrendBadge';

function IndexTrendChart({ history }: { history: IndexedEntry[] }): ReactElement {
  const indexes = history.map(({ indexAfter }) => indexAfter);
  return (
    <LineChart
      isOnBrand
      height={112}
      items={history}
      getValue={({ indexAfter }) => indexAfter}
      formatValue={formatHandicapIndex}
      getLabel={({ localDate }) => formatShortDate(localDate)}
      describeItem={(entry) => joinDetails(formatShortDate(entry.localDate), getEntryTitle(entry))}
      summary={describeTrend('Index trend', indexes, formatHandicapIndex)}
    />
  );
}

/** The current index above its trend over `history`, or the progress toward a first index. */
export function IndexSection({ history }: { history: IndexedEntry[] }): ReactElement {
  const navigation = useAppNavigation();
  const record = useAppSelector(selectHandicapRecord);
  const openHandicap = (): void => navigation.navigate('Handicap');

  if (record.handicapIndex === null) {
    return (
      <IndexProgressCard record={record}>
        <Button
          label="Add past scores"
          isCompact
          onPress={() => navigation.navigate('AddPastScore')}
        />
        <Button label="See your scoring record" variant="text" onPress={openHandicap} />
      </IndexProgressCard>
    );
  }

  const indexText = formatHandicapIndex(record.handicapIndex);
  return (
    <Card variant="brand">
      <Column gap="xs">
        <Touchable aria-label={`Handicap index ${indexText}, details`} onPress={openHandicap}>
          <Row justify="space-between">
            <Text variant="label" color="onBrandVariant">
              Handicap index
            </Text>
            <Row>
              <Text variant="label" color="onBrand">
                Details
              </Text>
              <Icon name="chevron-right" size={20} color="onBrand" />
            </Row>
          </Row>
          <Row justify="space-between" isWrapping>
            <Text variant="figureXLarge" color="onBrand">
              {indexText}
            </Text>
            <IndexTrendBadge history={history} />
          </Row>
        </Touchable>
        {history.length > 1 ? (
          <IndexTrendChart history={history} />
        ) : (
          <Text variant="caption" color="onBrandVariant">
            Your trend appears here as you add scores.
          </Text>
        )}
      </Column>
    </Card>
  );
}
