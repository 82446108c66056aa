import { DAY_MS } from '@tap-in/golf-rules';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card, IconButton, IconTile, ListRow } from '@/components/common';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { usePremium } from '@/hooks/usePremium';
import { selectPreferences, updatePreferences } from '@/store/account/preferencesSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectActiveRound } from '@/store/rounds/roundSelectors';
import { spacing } from '@/theme';

import { describePremiumStatus } from './statusText';

const REMINDER_PERIOD_MS = 2 * DAY_MS;

/** The reminder of the trial's last two days, and the notice of its end. Neither shows during a round. */
export function TrialNotice(): ReactElement | null {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const status = usePremium();
  const now = useCurrentTime();
  const isPlaying = useAppSelector((state) => selectActiveRound(state) !== undefined);
  const dismissedKey = useAppSelector((state) => selectPreferences(state).dismissedTrialNoticeKey);

  const { stage, premiumUntil } = status;
  const noticeKey = `${stage}/${premiumUntil}`;
  if (isPlaying || premiumUntil === null || noticeKey === dismissedKey) return null;

  const isEnding = stage === 'trial' && premiumUntil - now <= REMINDER_PERIOD_MS;
  if (!isEnding && stage !== 'trialUsed') return null;

  const { title, message } = describePremiumStatus(status, now);
  return (
    <Card isFlush style={styles.card}>
      <ListRow
        title={title}
        subtitle={message}
        leading={
          isEnding ? (
            <IconTile icon="crown" tone="warning" />
          ) : (
            <IconTile icon="shield-check-outline" />
          )
        }
        onPress={() => navigation.navigate('Subscription')}
        actions={
          <IconButton
            icon="close"
            label="Dismiss"
            color="onSurfaceVariant"
            onPress={() => dispatch(updatePreferences({ dismissedTrialNoticeKey: noticeKey }))}
          />
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingLeft: spacing.md, paddingVertical: spacing.xxs },
});
