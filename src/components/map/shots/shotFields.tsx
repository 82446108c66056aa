import { CLUBS, SHOT_QUALITIES, type ShotQuality } from '@tap-in/golf-rules';
import type { ReactElement } from 'react';

import { Column, Row, SegmentedControl, Text, Touchable } from '@/components/common';
import { createThemedStyles, radii, sizes } from '@/theme';

import { SHOT_QUALITY_LABELS } from './shotLabels';

const QUALITY_CHOICES = SHOT_QUALITIES.map((value) => ({
  value,
  label: SHOT_QUALITY_LABELS[value],
}));

interface ClubKeysProps {
  /** `undefined` before a choice, and `null` for "No club". */
  value?: string | null;
  isDisabled?: boolean;
  onChange: (club: string | null) => void;
}

export function ClubKeys({ value, isDisabled, onChange }: ClubKeysProps): ReactElement {
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label="Club" align="stretch" isWrapping style={styles.keys}>
      {[...CLUBS, null].map((club) => (
        <Touchable
          key={club ?? 'none'}
          role="radio"
          aria-checked={club === value}
          disabled={isDisabled}
          onPress={() => onChange(club)}
          style={[
            styles.key,
            club === null && styles.wideKey,
            club === value && styles.selectedKey,
          ]}
        >
          <Text
            variant="label"
            color={club === value ? 'onPrimary' : 'onSurface'}
            align="center"
            maxFontSizeMultiplier={1.15}
          >
            {club ?? 'No club'}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

interface QualityFieldProps {
  value: ShotQuality | null;
  onChange: (quality: ShotQuality | null) => void;
}

/** Pressing the selected quality clears it. */
export function QualityField({ value, onChange }: QualityFieldProps): ReactElement {
  return (
    <Row gap="lg">
      <Column>
        <Text variant="label">Quality</Text>
        <Text variant="caption" color="onSurfaceVariant">
          Optional
        </Text>
      </Column>
      <Column flex={1}>
        <SegmentedControl
          label="Shot quality"
          choices={QUALITY_CHOICES}
          value={value}
          onChange={(quality) => onChange(quality === value ? null : quality)}
        />
      </Column>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  keys: { rowGap: 6, justifyContent: 'space-between' },
  key: {
    width: '18.6%',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    borderRadius: radii.key,
    backgroundColor: colors.surfaceVariant,
  },
  wideKey: { width: '38.95%' },
  selectedKey: { backgroundColor: colors.primary },
}));
