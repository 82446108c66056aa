import { hasRating, type NewRoundSetup, type RoundRating } from '@tap-in/golf-rules';
import { useState, type ReactElement } from 'react';

import { ListRow, Notice, RowGroup } from '@/components/common';
import { UNRATED_NOTICE } from '@/components/handicap/describeIndexEffect';
import { RoundRatingSheet } from '@/components/handicap/RoundRatingSheet';
import { formatRatingAndSlope } from '@/utils/formatGolf';

interface RatingFieldProps {
  setup: NewRoundSetup;
  onChange: (values: RoundRating) => void;
}

export function RatingField({ setup, onChange }: RatingFieldProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = (): void => setIsSheetOpen(true);

  return (
    <>
      {hasRating(setup) ? (
        <RowGroup>
          <ListRow
            title="Rating and slope"
            value={formatRatingAndSlope(setup)}
            onPress={openSheet}
          />
        </RowGroup>
      ) : (
        <Notice {...UNRATED_NOTICE} onPress={openSheet} />
      )}
      {isSheetOpen && (
        <RoundRatingSheet setup={setup} onSave={onChange} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
