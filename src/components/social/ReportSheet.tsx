import { LIMITS } from '@tap-in/golf-rules';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';

import { Button, ChoiceChips, FormSheet, TextField, type Choice } from '@/components/common';
import { useAppDispatch } from '@/store/hooks';
import { sendReport, type Report } from '@/store/social/reportActions';

const REASONS: Choice<Report['reason']>[] = [
  { value: 'spam', label: 'Spam' },
  { value: 'harassment', label: 'Harassment' },
  { value: 'inappropriate', label: 'Inappropriate' },
  { value: 'other', label: 'Something else' },
];

interface ReportSheetProps {
  title: string;
  subject: Pick<Report, 'subjectType' | 'subjectId'>;
  onClose: () => void;
}

export function ReportSheet({ title, subject, onClose }: ReportSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const [reportId] = useState(() => randomUUID());
  const [reason, setReason] = useState<Report['reason'] | null>(null);
  const [details, setDetails] = useState('');

  async function submitReport(): Promise<void> {
    if (reason && (await dispatch(sendReport(reportId, { ...subject, reason, details }))))
      onClose();
  }

  return (
    <FormSheet
      title={title}
      subtitle="They won't know who sent it."
      hasUnsavedInput={details.trim() !== ''}
      onClose={onClose}
      footer={<Button label="Send report" isDisabled={reason === null} onPress={submitReport} />}
    >
      <ChoiceChips label="Reason" choices={REASONS} value={reason} onChange={setReason} />
      <TextField
        label="What happened? (optional)"
        multiline
        maxLength={LIMITS.noteLength.max}
        // A `value` reaches the sheet's portal one commit late, which resets the text and the cursor.
        defaultValue={details}
        onChangeText={setDetails}
      />
    </FormSheet>
  );
}
