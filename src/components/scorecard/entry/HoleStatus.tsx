import type { ScorecardHole } from '@tap-in/golf-rules';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Badge, Column, Row } from '@/components/common';
import { sizes } from '@/theme';
import { formatCount } from '@/utils/formatNumbers';

import { KeypadTitle } from '../keypad/KeypadTitle';
import { formatScoreName } from '../scoreLabels';
import { ScoreMark } from '../ScoreMark';

function describeStrokesReceived(strokeCount: number): string | undefined {
  if (strokeCount === 0) return undefined;
  return `you ${strokeCount > 0 ? 'get' : 'give'} ${formatCount(Math.abs(strokeCount), 'stroke')}`;
}

function describeStatus(hole: ScorecardHole): { title: string; detail?: string } {
  const { par, gross, net } = hole;
  if (par === null) return { title: "What's the par?" };
  if (gross === null) {
    return { title: 'Score', detail: describeStrokesReceived(hole.strokesReceived) };
  }
  if (hole.isPickedUp) return { title: 'Picked up', detail: `counts as ${gross}` };
  return { title: formatScoreName(gross, par), detail: net === null ? undefined : `net ${net}` };
}

interface HoleStatusProps {
  hole: ScorecardHole;
  /** Shown at the end of the line. */
  children?: ReactNode;
}

/** The line above the keys: what the hole asks for, then its result with GIR. */
export function HoleStatus({ hole, children }: HoleStatusProps): ReactElement {
  const { gross, par, isPickedUp, isGreenInRegulation } = hole;
  return (
    <Row gap="sm" aria-live="polite" style={styles.line}>
      {gross !== null && gross !== par && (
        <ScoreMark strokes={gross} par={par} isPickedUp={isPickedUp} size={26} />
      )}
      <Column flex={1}>
        <KeypadTitle {...describeStatus(hole)} />
      </Column>
      {isGreenInRegulation === true && <Badge icon="check" label="GIR: yes" />}
      {isGreenInRegulation === false && <Badge icon="close" label="GIR: no" tone="neutral" />}
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: sizes.touchTarget },
});
