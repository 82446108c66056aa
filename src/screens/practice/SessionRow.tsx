import type { PracticeSession } from '@tap-in/golf-rules';
import type { ReactElement } from 'react';

import { IconTile, ListRow, Text } from '@/components/common';
import { formatPercent } from '@/utils/formatNumbers';

import { PRACTICE_TYPE_DETAILS } from './drills';
import { describeSession } from './practiceText';

interface SessionRowProps {
  session: PracticeSession;
  onPress?: () => void;
}

export function SessionRow({ session, onPress }: SessionRowProps): ReactElement {
  return (
    <ListRow
      leading={<IconTile icon={PRACTICE_TYPE_DETAILS[session.type].icon} />}
      title={session.drill}
      subtitle={describeSession(session)}
      trailing={
        <Text variant="figureSmall">{formatPercent(session.successes / session.attempts)}</Text>
      }
      onPress={onPress}
    />
  );
}
