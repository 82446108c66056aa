import type { HandicapOutlook } from '@tap-in/golf-rules';
import type { ReactElement } from 'react';

import { Card, Column, Icon, Row, Text } from '@/components/common';

import { describeOutlook } from './outlookText';

interface OutlookCardProps {
  outlook: HandicapOutlook;
  /** The course or the tee that `outlook` is for. */
  subject: string;
  onPress?: () => void;
}

export function OutlookCard({ outlook, subject, onPress }: OutlookCardProps): ReactElement {
  const { figure, headline, detail } = describeOutlook(outlook);
  return (
    <Card variant="brand" onPress={onPress}>
      <Row gap="sm">
        <Column flex={1}>
          <Text variant="captionStrong" color="onBrandVariant" numberOfLines={1}>
            Outlook · {subject}
          </Text>
        </Column>
        <Icon name="crown" size={20} color="gold" />
      </Row>
      <Row gap="sm" accessible role="group" aria-label={`${figure} ${headline}. ${detail}`}>
        <Text variant="figureXLarge" color="onBrand">
          {figure}
        </Text>
        <Column flex={1}>
          <Text variant="bodyStrong" color="onBrand">
            {headline}
          </Text>
          <Text variant="caption" color="onBrandVariant">
            {detail}
          </Text>
        </Column>
        {onPress && <Icon name="chevron-right" color="onBrandVariant" />}
      </Row>
    </Card>
  );
}
