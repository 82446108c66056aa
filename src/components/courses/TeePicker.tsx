import {
  calculateTeeYards,
  getTeeForGender,
  listPlayableTees,
  type CourseScorecard,
  type Tee,
} from '@tap-in/golf-rules';
import { useRef, type ReactElement } from 'react';
import { ScrollView, type LayoutChangeEvent } from 'react-native';

import { Column, Icon, Row, TeeMarker, Text, Touchable } from '@/components/common';
import { createThemedStyles, radii, sizes, spacing } from '@/theme';
import { formatRatingAndSlope } from '@/utils/formatGolf';

import { GenderControl } from './GenderControl';
import { Yardage } from './Yardage';

const CARD_WIDTH = 106;

interface TeePickerProps {
  course: CourseScorecard;
  /** Start with `getDefaultTee(course, usePreferredTeeId(course))`. */
  value: Tee;
  onChange: (tee: Tee) => void;
  /** Adds an "Add a tee" card after the tees. */
  onAddTee?: () => void;
}

/** The tees of `course`, with men's or women's ratings. It scrolls to the edges of a padded page or sheet. */
export function TeePicker({ course, value, onChange, onAddTee }: TeePickerProps): ReactElement {
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);

  function revealSelectedCard(tee: Tee, { nativeEvent }: LayoutChangeEvent): void {
    if (tee.id !== value.id) return;
    const x = Math.max(0, nativeEvent.layout.x - CARD_WIDTH - spacing.sm);
    scrollViewRef.current?.scrollTo({ x, animated: false });
  }

  return (
    <Column gap="sm">
      <Row justify="space-between">
        <Text variant="bodyStrong">Tee</Text>
        <GenderControl
          value={value.gender}
          onChange={(gender) => onChange(getTeeForGender(course, value, gender))}
        />
      </Row>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
        contentContainerStyle={styles.content}
      >
        <Row role="radiogroup" aria-label="Tee" gap="sm" align="stretch">
          {listPlayableTees(course, value.gender).map((tee) => (
            <Touchable
              key={tee.id}
              role="radio"
              aria-checked={tee.id === value.id}
              onPress={() => onChange(tee)}
              onLayout={(event) => revealSelectedCard(tee, event)}
              style={[styles.card, tee.id === value.id && styles.selectedCard]}
            >
              <Row gap="sm" style={styles.name}>
                <TeeMarker teeName={tee.name} />
                <Text variant="bodyStrong">{tee.name}</Text>
              </Row>
              <Yardage yards={calculateTeeYards(course, tee)} />
              <Text variant="caption" color="onSurfaceVariant">
                {formatRatingAndSlope(tee)}
              </Text>
            </Touchable>
          ))}
        </Row>
        {onAddTee && (
          <Touchable onPress={() => onAddTee()} style={[styles.card, styles.addCard]}>
            <Icon name="plus" color="primary" />
            <Text variant="label" color="primary">
              Add a tee
            </Text>
          </Touchable>
        )}
      </ScrollView>
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrollView: { flexGrow: 0, marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: sizes.hairline },
  card: {
    minWidth: CARD_WIDTH,
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: sizes.hairline,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  selectedCard: {
    borderColor: colors.primary,
    outlineColor: colors.primary,
    outlineWidth: sizes.hairline,
    outlineStyle: 'solid',
    backgroundColor: colors.primaryContainer,
  },
  addCard: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
  name: { marginBottom: spacing.xs },
}));
