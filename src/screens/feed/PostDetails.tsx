import { calculateFairwayRate, calculateScorecard, calculateSuccessRate } from '@tap-in/golf-rules';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card, FigureRow, Text } from '@/components/common';
import { ScorecardTable } from '@/components/scorecard/ScorecardTable';
import type { Post } from '@/services/api/api';
import { spacing } from '@/theme';
import { BLANK, formatInteger, formatPercent } from '@/utils/formatNumbers';

import { PostAuthorRow } from './PostAuthorRow';

export function PostDetails({ post }: { post: Post }): ReactElement {
  const { tallies, putts, net } = post.summary;
  const figures = [
    { label: 'Fairways', value: formatPercent(calculateFairwayRate(tallies.fairways)) },
    { label: 'GIR', value: formatPercent(calculateSuccessRate(tallies.greens)) },
    { label: 'Putts', value: formatInteger(putts) },
    { label: 'Net', value: formatInteger(net) },
  ];

  return (
    <>
      <Card isFlush style={styles.author}>
        <PostAuthorRow post={post} />
        {post.note !== '' && <Text style={styles.note}>{post.note}</Text>}
      </Card>
      {figures.some(({ value }) => value !== BLANK) && (
        <Card>
          <FigureRow figures={figures} />
        </Card>
      )}
      <ScorecardTable scorecard={calculateScorecard(post)} />
    </>
  );
}

const styles = StyleSheet.create({
  author: { paddingLeft: spacing.lg, paddingRight: spacing.xs, paddingVertical: spacing.xxs },
  note: { paddingRight: spacing.md, paddingBottom: spacing.md },
});
