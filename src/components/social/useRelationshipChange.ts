import { useState } from 'react';

import type { UserSummary } from '@/services/api/api';
import { useAppDispatch } from '@/store/hooks';
import { changeRelationship, type RelationshipOperation } from '@/store/social/relationshipActions';

interface RelationshipChange {
  runningOperation: RelationshipOperation | null;
  runOperation: (operation: RelationshipOperation) => void;
}

export function useRelationshipChange(golfer: UserSummary): RelationshipChange {
  const dispatch = useAppDispatch();
  const [runningOperation, setRunningOperation] = useState<RelationshipOperation | null>(null);

  function runOperation(operation: RelationshipOperation): void {
    if (runningOperation) return;
    setRunningOperation(operation);
    void dispatch(changeRelationship(operation, golfer)).finally(() => setRunningOperation(null));
  }

  return { runningOperation, runOperation };
}
