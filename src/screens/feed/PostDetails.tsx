import { calculateScorecard } from '@tap-in/golf-rules';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card, FigureRow, Text } from '@/components/common';
import { listSummaryFigures } from '@/components/rounds/summaryText';
import { ScorecardTable } from '@/components/scorecard/ScorecardTable';
import type { Post } from '@/services/api/api';
import { spacing } from '@/theme';

import { PostAuthorRow } from './PostAuthorRow';

export function PostDetails({ post }: { post: Post }): ReactElement {
  return (
    <>
      <FigureRow figures={listSummaryFigures(post.summary)} />
      <Card isFlush style={styles.author}>
        <PostAuthorRow post={post} />
        {post.note !== '' && <Text style={styles.note}>{post.note}</Text>}
      </Card>
      <ScorecardTable scorecard={calculateScorecard(post)} />
    </>
  );
}

const styles = StyleSheet.create({
  author: { paddingLeft: spacing.lg, paddingRight: spacing.xs, paddingVertical: spacing.xxs },
  note: { paddingRight: spacing.md, paddingBottom: spacing.md },
});
