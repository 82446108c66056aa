import type { ReactElement } from 'react';

import { Avatar, ListRow, type ListRowProps } from '@/components/common';
import type { PlayerInput } from '@/store/groups/ownerActions';
import { formatCourseHandicap, formatTeeName } from '@/utils/formatGolf';
import { joinDetails } from '@/utils/formatText';

interface PlayerRowProps extends Pick<ListRowProps, 'onPress'> {
  player: Pick<PlayerInput, 'name' | 'courseHandicap' | 'tee'>;
  /** The player's part in the group, as in "Guest" or "Invited". */
  label: string;
}

export function PlayerRow({ player, label, onPress }: PlayerRowProps): ReactElement {
  const { name, courseHandicap, tee } = player;
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={joinDetails(
        formatTeeName(tee.teeName),
        courseHandicap !== null && `off ${formatCourseHandicap(courseHandicap)}`,
      )}
      value={label}
      onPress={onPress}
    />
  );
}
