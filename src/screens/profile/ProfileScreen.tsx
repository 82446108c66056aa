import { calculateCareerTotals } from '@tap-in/golf-rules';
import type { ReactElement } from 'react';

import { HeroLayout, IconButton, LoadingSkeleton } from '@/components/common';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useRefetchOnReturn } from '@/hooks/useRefetchOnReturn';
import { selectAccount } from '@/store/account/accountSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectHandicapIndex, selectRoundSummaries } from '@/store/rounds/roundSelectors';
import { synchronizeAccount } from '@/store/sync/outboxThunks';
import { selectIsRestoring } from '@/store/sync/syncSlice';

import { AccountLinks } from './AccountLinks';
import { FollowRequestNotice } from './FollowRequestNotice';
import { ProfileArtwork, ProfileHero } from './ProfileHero';
import { useFollowRequests, useProfile } from './profileQueries';
import { ProfileTotals } from './ProfileTotals';
import { RecentRounds } from './RecentRounds';

export function ProfileScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const account = useAppSelector(selectAccount);
  const rounds = useAppSelector(selectRoundSummaries);
  const handicapIndex = useAppSelector(selectHandicapIndex);
  const isRestoring = useAppSelector(selectIsRestoring) && rounds.length === 0;
  const profile = useProfile(account.id);
  const requests = useFollowRequests();

  function refetchFollows(): Promise<unknown> {
    return Promise.all([profile.refetch(), requests.refetch()]);
  }
  useRefetchOnReturn(refetchFollows);

  return (
    <HeroLayout
      title="Profile"
      variant="tab"
      actions={
        <IconButton
          icon="cog-outline"
          label="Settings"
          color="onBrand"
          onPress={() => navigation.navigate('Settings')}
        />
      }
      artwork={<ProfileArtwork courseId={account.homeCourseId ?? rounds[0]?.courseId} />}
      hero={
        <ProfileHero golfer={account} handicapIndex={isRestoring ? undefined : handicapIndex} />
      }
      onRefresh={() => Promise.all([refetchFollows(), dispatch(synchronizeAccount())])}
    >
      <FollowRequestNotice requests={requests} />
      {isRestoring ? (
        <LoadingSkeleton />
      ) : (
        <>
          <ProfileTotals
            userId={account.id}
            totals={calculateCareerTotals(rounds)}
            counts={profile.data}
          />
          <RecentRounds rounds={rounds} />
        </>
      )}
      <AccountLinks />
    </HeroLayout>
  );
}
