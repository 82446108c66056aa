import type { ReactElement } from 'react';

import { DetailLayout, HeroLayout } from '@/components/common';
import { FollowButton } from '@/components/social/FollowButton';
import { GolferMenuButton } from '@/components/social/GolferMenuButton';
import { UnavailableScreen } from '@/components/social/UnavailableScreen';
import { useRefetchOnReturn } from '@/hooks/useRefetchOnReturn';
import type { ScreenProps } from '@/navigation/routes';
import { hasErrorStatus } from '@/services/api/apiError';
import { selectAccount } from '@/store/account/accountSlice';
import { useAppSelector } from '@/store/hooks';
import { useGetUserQuery } from '@/store/social/golferQueries';

import { HiddenProfile } from './HiddenProfile';
import { IncomingRequestCard } from './IncomingRequestCard';
import { PostedRounds } from './PostedRounds';
import { ProfileArtwork, ProfileHero } from './ProfileHero';
import { useGolferPosts, useProfile } from './profileQueries';
import { ProfileTotals } from './ProfileTotals';

export function GolferProfileScreen({ route }: ScreenProps<'GolferProfile'>): ReactElement {
  const { userId } = route.params;
  const isOwnProfile = useAppSelector((state) => selectAccount(state).id === userId);
  const listing = useGetUserQuery({ id: userId });
  const profile = useProfile(userId);
  const posts = useGolferPosts(userId);
  const isHidden = hasErrorStatus(profile.error, 403);
  const golfer = isHidden ? listing.currentData : profile.data;

  function refetch(): Promise<unknown> {
    return Promise.all([listing.refetch(), profile.refetch(), posts.refetch()]);
  }
  useRefetchOnReturn(refetch);

  const query = { data: golfer, error: isHidden ? listing.error : profile.error, refetch };

  if (hasErrorStatus(query.error, 404)) {
    return (
      <UnavailableScreen
        title="This golfer isn't available"
        message="Their profile and rounds can't be shown."
      />
    );
  }
  if (!golfer) return <DetailLayout title="Golfer" query={query} />;

  return (
    <HeroLayout
      scrolledTitle={golfer.displayName}
      actions={!isOwnProfile && <GolferMenuButton golfer={golfer} color="onBrand" />}
      artwork={
        <ProfileArtwork
          courseId={profile.data?.homeCourseId ?? posts.data?.[0]?.summary.courseId}
        />
      }
      hero={<ProfileHero golfer={golfer} handicapIndex={profile.data?.handicapIndex} />}
      query={query}
      onRefresh={refetch}
    >
      {golfer.followerStatus === 'pending' && <IncomingRequestCard golfer={golfer} />}
      {profile.data ? (
        <>
          <FollowButton golfer={golfer} />
          <ProfileTotals userId={userId} totals={profile.data} counts={profile.data} />
          <PostedRounds posts={posts} />
        </>
      ) : (
        <HiddenProfile golfer={golfer} />
      )}
    </HeroLayout>
  );
}
