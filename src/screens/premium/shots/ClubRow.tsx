import type { ReactElement, ReactNode } from 'react';

import { Column, Row, Text } from '@/components/common';
import { Footnote } from '@/components/premium/Footnote';
import { formatCount } from '@/utils/formatNumbers';

interface ClubRowProps {
  club: string;
  shotCount: number;
  figure: string;
  caption: string;
  /** Read after the club and its number of shots. */
  spokenFigures: string;
  /** The bar between the club and its figure. */
  children: ReactNode;
}

export function ClubRow({
  club,
  shotCount,
  figure,
  caption,
  spokenFigures,
  children,
}: ClubRowProps): ReactElement {
  const sampleSize = formatCount(shotCount, 'shot');
  return (
    <Row gap="sm" accessible role="group" aria-label={`${club}, ${sampleSize}: ${spokenFigures}`}>
      <Column flex={1}>
        <Text variant="label">{club}</Text>
        <Footnote>{sampleSize}</Footnote>
      </Column>
      <Column flex={2.5}>{children}</Column>
      <Column flex={0.9} align="flex-end">
        <Text variant="figureSmall">{figure}</Text>
        <Footnote align="right">{caption}</Footnote>
      </Column>
    </Row>
  );
}
