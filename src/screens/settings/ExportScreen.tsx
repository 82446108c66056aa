import type { ReactElement } from 'react';

import { Button, DetailLayout, Notice, Text } from '@/components/common';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { parseApiError } from '@/services/api/apiError';
import { shareAccountJson, shareRoundsCsv } from '@/store/account/exportThunks';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectOpenRounds, selectRoundSummaries } from '@/store/rounds/roundSelectors';
import { selectHasPulled } from '@/store/sync/syncSlice';
import { formatCount } from '@/utils/formatNumbers';

import { ExportCard } from './ExportCard';

function RoundsExport(): ReactElement {
  const dispatch = useAppDispatch();
  const { isPending, error, runAction } = useAsyncAction();
  const roundCount = useAppSelector(
    (state) => selectRoundSummaries(state).length + selectOpenRounds(state).length,
  );
  const hasPulled = useAppSelector(selectHasPulled);

  return (
    <ExportCard
      icon="table-large"
      title="Your rounds"
      subtitle={roundCount === 0 ? 'No rounds yet' : formatCount(roundCount, 'round')}
      description="A spreadsheet with a row for each round: totals, stats, your note and the score on every hole."
      error={error}
    >
      {!hasPulled && (
        <Notice
          icon="cloud-download-outline"
          tone="warning"
          message="Your history hasn't finished downloading to this phone, so some rounds may be missing."
        />
      )}
      <Button
        label="Export rounds as CSV"
        variant="tonal"
        isDisabled={roundCount === 0}
        isLoading={isPending}
        onPress={() => runAction(() => dispatch(shareRoundsCsv()))}
      />
    </ExportCard>
  );
}

function AccountExport(): ReactElement {
  const dispatch = useAppDispatch();
  const { isPending, error, runAction } = useAsyncAction();
  return (
    <ExportCard
      icon="archive-outline"
      title="Everything"
      subtitle="A complete copy of your account"
      description="Your profile, rounds, shots, notes, practice, course corrections, follows, kudos and comments."
      error={error}
    >
      <Button
        label="Export everything as JSON"
        variant="tonal"
        isLoading={isPending}
        onPress={() => runAction(() => dispatch(shareAccountJson('all')))}
      />
      {parseApiError(error) && (
        <Button
          label="Export only what's on this phone"
          variant="text"
          onPress={() => runAction(() => dispatch(shareAccountJson('phone')))}
        />
      )}
    </ExportCard>
  );
}

export function ExportScreen(): ReactElement {
  return (
    <DetailLayout title="Export your data">
      <Text variant="bodyLarge" color="onSurfaceVariant">
        Your golf is yours to keep. Exports are free, cover your whole history, and include work
        that hasn&apos;t synced yet.
      </Text>
      <RoundsExport />
      <AccountExport />
    </DetailLayout>
  );
}
