import type { Shot } from '@tap-in/golf-rules';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { Column, Text, Touchable } from '@/components/common';
import { createThemedStyles, radii, sizes, spacing } from '@/theme';

import { describeShotResult } from './shotLabels';

interface ShotChipsProps {
  shots: readonly Shot[];
  onSelect: (shotId: string) => void;
}

/** One hole's shots in a row that scrolls to the edges of its padded container. */
export function ShotChips({ shots, onSelect }: ShotChipsProps): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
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
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scroller: { flexGrow: 0, marginHorizontal: -spacing.lg },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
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
