import type { ReactElement } from 'react';

import { Avatar, ListRow, type ListRowProps } from '@/components/common';
import type { UserSummary } from '@/services/api/api';
import { joinDetails } from '@/utils/formatText';

interface GolferRowProps extends Omit<ListRowProps, 'title' | 'subtitle' | 'leading' | 'icon'> {
  golfer: UserSummary;
  /** Follows the username, as in "@priya · Follows you". */
  detail?: string;
}

export function GolferRow({ golfer, detail, ...rowProps }: GolferRowProps): ReactElement {
  return (
    <ListRow
      title={golfer.displayName}
      subtitle={joinDetails(`@${golfer.username}`, detail)}
      leading={<Avatar name={golfer.displayName} size={44} />}
      {...rowProps}
    />
  );
}
