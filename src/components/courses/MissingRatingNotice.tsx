import type { ReactElement } from 'react';

import { Notice } from '@/components/common';
import { formatTeeName } from '@/utils/formatGolf';

interface MissingRatingNoticeProps {
  teeName: string;
  onPress: () => void;
}

export function MissingRatingNotice({ teeName, onPress }: MissingRatingNoticeProps): ReactElement {
  return (
    <Notice
      icon="pencil-outline"
      tone="warning"
      title="Enter the rating and slope"
      message={`Rounds from the ${formatTeeName(teeName)} need them to count for handicap.`}
      onPress={onPress}
    />
  );
}
