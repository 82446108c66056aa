import { useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import type Animated from 'react-native-reanimated';

import { DetailLayout, HeroLayout } from '@/components/common';
import { CourseArtwork } from '@/components/map/CourseArtwork';
import { Paywall } from '@/components/premium/paywall/Paywall';
import { ScoreHeadline } from '@/components/rounds/ScoreHeadline';
import { formatRoundDetails } from '@/components/rounds/summaryText';
import { UnavailableScreen } from '@/components/social/UnavailableScreen';
import { usePost } from '@/hooks/usePost';
import { useRefetchOnReturn } from '@/hooks/useRefetchOnReturn';
import type { ScreenProps } from '@/navigation/routes';
import { hasErrorStatus } from '@/services/api/apiError';

import { CommentForm } from './CommentForm';
import { PostDetails } from './PostDetails';
import { ReactionsCard } from './ReactionsCard';
import { useCommentThread } from './useCommentThread';

export function PostScreen({ route }: ScreenProps<'Post'>): ReactElement {
  const { roundId, section } = route.params;
  const query = usePost(roundId);
  const thread = useCommentThread(roundId);
  const scrollRef = useRef<Animated.ScrollView>(null);
  const isScrollPendingRef = useRef(section === 'comments');
  const post = query.data;

  function refetch(): Promise<unknown> {
    return Promise.all([query.refetch(), thread.refetch()]);
  }
  useRefetchOnReturn(refetch);

  function requestScroll(): void {
    isScrollPendingRef.current = true;
  }

  /** Runs after layout, because the end of the content moves when a comment is added. */
  function scrollToNewestComment(): void {
    if (!isScrollPendingRef.current) return;
    scrollRef.current?.scrollToEnd();
    isScrollPendingRef.current = !thread.isLoaded;
  }

  if (hasErrorStatus(query.error, 402)) {
    return <Paywall feature="archive" onContinue={query.refetch} />;
  }
  if (hasErrorStatus(query.error, 404)) {
    return (
      <UnavailableScreen
        title="This round isn't available"
        message="It was deleted, or it isn't shared with you anymore."
      />
    );
  }
  if (!post) return <DetailLayout title="Round" query={query} />;

  return (
    <HeroLayout
      title={post.summary.courseName}
      subtitle={formatRoundDetails(post.summary)}
      artwork={<CourseArtwork courseId={post.summary.courseId} variant="backdrop" />}
      hero={<ScoreHeadline summary={post.summary} />}
      query={query}
      onRefresh={refetch}
      scrollRef={scrollRef}
      footer={<CommentForm post={post} onSubmit={requestScroll} />}
    >
      <PostDetails post={post} />
      <View onLayout={scrollToNewestComment}>
        <ReactionsCard post={post} thread={thread} />
      </View>
    </HeroLayout>
  );
}
