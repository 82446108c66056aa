import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Row } from '@/components/common';
import type { UserSummary } from '@/services/api/api';

const ANSWERS = [
  { label: 'Decline', isApproved: false, variant: 'outlined' },
  { label: 'Approve', isApproved: true, variant: 'tonal' },
] as const;

interface AnswerButtonsProps {
  golfer: UserSummary;
  /** Both buttons ignore presses until the returned promise settles. */
  onAnswer: (isApproved: boolean) => Promise<unknown>;
}

/** Declines or approves a request from `golfer`. */
export function AnswerButtons({ golfer, onAnswer }: AnswerButtonsProps): ReactElement {
  const [pendingAnswer, setPendingAnswer] = useState<boolean | null>(null);

  function sendAnswer(isApproved: boolean): void {
    if (pendingAnswer !== null) return;
    setPendingAnswer(isApproved);
    void onAnswer(isApproved).finally(() => setPendingAnswer(null));
  }

  return (
    <Row gap="sm">
      {ANSWERS.map(({ label, isApproved, variant }) => (
        <Button
          key={label}
          label={label}
          spokenLabel={`${label} ${golfer.displayName}`}
          variant={variant}
          isCompact
          isLoading={pendingAnswer === isApproved}
          onPress={() => sendAnswer(isApproved)}
          style={styles.button}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
