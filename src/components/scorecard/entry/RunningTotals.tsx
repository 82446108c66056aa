import type { ScoreTotals } from '@tap-in/golf-rules';
import type { ReactElement } from 'react';

import { Column, Icon, Text, Touchable } from '@/components/common';
import { createThemedStyles, radii, sizes, spacing } from '@/theme';
import { formatToPar } from '@/utils/formatGolf';

interface RunningTotalsProps {
  /** Names the card that `onPress` opens. */
  label: string;
  totals: ScoreTotals;
  onPress: () => void;
}

/** To par, gross and net so far. It opens the scorecard. */
export function RunningTotals({ label, totals, onPress }: RunningTotalsProps): ReactElement {
  const styles = useStyles();
  const { gross, toPar, net, scoredHoleCount } = totals;
  const lines = [`${gross} thru ${scoredHoleCount}`, ...(net === null ? [] : [`net ${net}`])];
  const spokenTotals = gross === null ? [] : [formatToPar(toPar), ...lines];

  return (
    <Touchable
      aria-label={[label, ...spokenTotals].join(', ')}
      onPress={() => onPress()}
      style={styles.pill}
    >
      <Icon name="grid" size={20} color="primary" />
      {gross === null ? (
        <Text variant="button" color="primary" maxFontSizeMultiplier={1.3}>
          {label}
        </Text>
      ) : (
        <>
          <Text variant="figure" color={toPar !== null && toPar < 0 ? 'underPar' : 'onSurface'}>
            {formatToPar(toPar)}
          </Text>
          <Column style={styles.lines}>
            {lines.map((line, index) => (
              <Text
                key={index}
                variant="caption"
                color="onSurfaceVariant"
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {line}
              </Text>
            ))}
          </Column>
        </>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pill: {
    flex: 1,
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: sizes.hairline,
    borderColor: colors.outline,
  },
  lines: { flexShrink: 1 },
}));
