import type { ReactElement } from 'react';

import {
  Card,
  Column,
  IconTile,
  Notice,
  Row,
  SectionHeader,
  Sheet,
  Text,
  type IconName,
} from '@/components/common';

const TITLE = 'How your index works';

const STEPS: { icon: IconName; title: string; text: string }[] = [
  {
    icon: 'arrow-collapse-up',
    title: "One bad hole can't ruin it",
    text: 'A hole counts up to net double bogey: par, plus 2, plus the strokes you get there. Until you have an index, the limit is par plus 5.',
  },
  {
    icon: 'scale-balance',
    title: 'Each round gets a differential',
    text: "It's your score against the tee's rating and slope, so an 85 on a hard course beats an 85 on an easy one. Two nines make one score.",
  },
  {
    icon: 'star-outline',
    title: 'Only your best rounds count',
    text: 'Your index averages the best 8 of your last 20 differentials. It shows your game on a good day, so most rounds will be higher.',
  },
  {
    icon: 'flag-checkered',
    title: 'Three scores get you started',
    text: 'With fewer than 20, fewer count, and at 3, 4 and 6 scores a stroke or two comes off. The highest index is 54.0, and a plus sign means better than scratch.',
  },
];

function ExplainerSteps(): ReactElement {
  return (
    <Column gap="lg">
      {STEPS.map(({ icon, title, text }) => (
        <Row key={title} gap="md" align="flex-start">
          <IconTile icon={icon} />
          <Column flex={1}>
            <Text variant="bodyStrong">{title}</Text>
            <Text variant="caption" color="onSurfaceVariant">
              {text}
            </Text>
          </Column>
        </Row>
      ))}
      <Notice
        icon="information-outline"
        tone="neutral"
        title="Not an official handicap"
        message="Tap-In doesn't apply playing conditions, soft and hard caps, exceptional-score reductions or the 2024 expected score for nines, so an official index can differ."
      />
    </Column>
  );
}

export function ExplainerCard(): ReactElement {
  return (
    <>
      <SectionHeader title={TITLE} />
      <Card>
        <ExplainerSteps />
      </Card>
    </>
  );
}

export function ExplainerSheet({ onClose }: { onClose: () => void }): ReactElement {
  return (
    <Sheet title={TITLE} onClose={onClose}>
      <ExplainerSteps />
    </Sheet>
  );
}
