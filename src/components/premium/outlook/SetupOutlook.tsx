import type { LayoutSnapshot } from '@tap-in/golf-rules';
import { useState, type ReactElement } from 'react';

import { IconTile, ListRow, RowGroup, Sheet } from '@/components/common';
import { formatRatingAndSlope } from '@/utils/formatGolf';
import { joinDetails } from '@/utils/formatText';

import { describeOutlook } from './outlookText';
import { ProjectionTable } from './ProjectionTable';
import { useOutlook } from './useOutlook';
import { PremiumLock } from '../PremiumLock';

/** The outlook for the holes and the tee being set up. Absent when they can't move the index. */
export function SetupOutlook({ snapshot }: { snapshot: LayoutSnapshot }): ReactElement | null {
  const [isOpen, setIsOpen] = useState(false);
  const outlook = useOutlook({ ...snapshot, holeCount: snapshot.card.length });
  if (!outlook) return null;

  const { figure, headline, detail } = describeOutlook(outlook);
  return (
    <PremiumLock feature="handicapOutlook">
      <RowGroup>
        <ListRow
          title={`${figure} ${headline}`}
          subtitle={detail}
          leading={<IconTile icon="trending-down" tone="warning" />}
          onPress={() => setIsOpen(true)}
        />
      </RowGroup>
      {isOpen && (
        <Sheet
          title="Handicap outlook"
          subtitle={joinDetails(snapshot.courseName, formatRatingAndSlope(snapshot))}
          onClose={() => setIsOpen(false)}
        >
          <ProjectionTable outlook={outlook} />
        </Sheet>
      )}
    </PremiumLock>
  );
}
