import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';
import { useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Text, Touchable } from '@/components/common';
import { HorizontalScroller } from '@/components/map/HorizontalScroller';
import { createThemedStyles, radii, sizes, spacing } from '@/theme';

interface HoleStripProps {
  holes: readonly { number: number; spokenDetail: string; detail: ReactNode }[];
  selectedHoleNumber: number;
  onSelect: (holeNumber: number) => void;
}

/** Every hole in a scrolling row that keeps the selected one in the middle. */
export function HoleStrip({ holes, selectedHoleNumber, onSelect }: HoleStripProps): ReactElement {
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();
  const selectedIndex = holes.findIndex(({ number }) => number === selectedHoleNumber);
  const selectedCenter = spacing.lg + (selectedIndex + 0.5) * sizes.touchTarget;
  const scrollOffset = Math.max(0, selectedCenter - useWindowDimensions().width / 2);

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: scrollOffset, animated: !isMotionReduced });
  }, [scrollOffset, isMotionReduced]);

  return (
    <HorizontalScroller
      ref={scrollRef}
      role="radiogroup"
      aria-label="Hole"
      onContentSizeChange={() => scrollRef.current?.scrollTo({ x: scrollOffset, animated: false })}
    >
      {holes.map(({ number, spokenDetail, detail }) => {
        const isSelected = number === selectedHoleNumber;
        return (
          <Touchable
            key={number}
            role="radio"
            aria-label={`Hole ${number}, ${spokenDetail}`}
            aria-checked={isSelected}
            onPress={() => onSelect(number)}
            style={[styles.hole, isSelected && styles.selectedHole]}
          >
            <Text
              variant="figureTiny"
              color={isSelected ? 'onPrimaryContainer' : 'onSurfaceVariant'}
            >
              {number}
            </Text>
            <View style={styles.detail}>{detail}</View>
          </Touchable>
        );
      })}
    </HorizontalScroller>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  hole: {
    width: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingVertical: 6,
    borderRadius: radii.key,
  },
  selectedHole: { backgroundColor: colors.primaryContainer },
  detail: { flexGrow: 1, justifyContent: 'center' },
}));
