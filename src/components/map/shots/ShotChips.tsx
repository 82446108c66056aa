import type { Shot } from '@tap-in/golf-rules';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Column, Text, Touchable } from '@/components/common';
import { createThemedStyles, radii, sizes, spacing } from '@/theme';

import { describeShotResult } from './shotLabels';
import { HorizontalScroller } from '../HorizontalScroller';

interface ShotChipsProps {
  shots: readonly Shot[];
  onSelect: (shotId: string) => void;
}

export function ShotChips({ shots, onSelect }: ShotChipsProps): ReactElement {
  const styles = useStyles();
  return (
    <HorizontalScroller gap="sm">
      {shots.map(({ id, club }, index) => {
        const result = describeShotResult(shots, index);
        return (
          <Touchable
            key={id}
            aria-label={`Edit shot ${index + 1}: ${club ?? 'No club'}, ${result}`}
            onPress={() => onSelect(id)}
            style={styles.chip}
          >
            <View style={styles.number}>
              <Text variant="figureTiny" color="onPrimary" allowFontScaling={false}>
                {index + 1}
              </Text>
            </View>
            <Column>
              <Text variant="label">{club ?? 'No club'}</Text>
              <Text variant="caption" color="onSurfaceVariant">
                {result}
              </Text>
            </Column>
          </Touchable>
        );
      })}
    </HorizontalScroller>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.key,
    borderWidth: sizes.hairline,
    borderColor: colors.outlineVariant,
  },
  number: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));
