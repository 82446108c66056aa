import { MIN_DIFFERENTIAL_COUNT, type RoundSummary } from '@tap-in/golf-rules';
import type { ReactElement } from 'react';

import { IconTile, ListRow, RowGroup } from '@/components/common';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppSelector } from '@/store/hooks';
import { selectOutlookRound } from '@/store/premium/premiumSelectors';
import { joinDetails } from '@/utils/formatText';

import { OutlookCard } from './OutlookCard';
import { useOutlook } from './useOutlook';
import { FEATURE_TEXTS } from '../features';
import { PremiumLock } from '../PremiumLock';

function RoundOutlook({
  round,
  onPress,
}: {
  round: RoundSummary;
  onPress: () => void;
}): ReactElement | null {
  const { rating, slope, holeCount, courseName, teeName } = round;
  const outlook = useOutlook({ rating: rating && (rating * 18) / holeCount, slope, holeCount: 18 });
  return (
    outlook && (
      <OutlookCard outlook={outlook} subject={joinDetails(courseName, teeName)} onPress={onPress} />
    )
  );
}

/** The outlook for 18 holes from the tee of the golfer's latest differential. */
export function LatestOutlook(): ReactElement {
  const navigation = useAppNavigation();
  const round = useAppSelector(selectOutlookRound);
  const { icon, title } = FEATURE_TEXTS.handicapOutlook;
  const openOutlook = (): void => navigation.navigate('HandicapOutlook');

  return (
    <PremiumLock feature="handicapOutlook">
      {round ? (
        <RoundOutlook round={round} onPress={openOutlook} />
      ) : (
        <RowGroup>
          <ListRow
            title={title}
            subtitle={`Starts after ${MIN_DIFFERENTIAL_COUNT} rated rounds`}
            leading={<IconTile icon={icon} />}
            onPress={openOutlook}
          />
        </RowGroup>
      )}
    </PremiumLock>
  );
}
