import { GENDERS, type Gender } from '@tap-in/golf-rules';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl, type ChoiceProps } from '@/components/common';

import { GENDER_LABELS } from './formatCourse';

const GENDER_CHOICES = GENDERS.map((value) => ({ value, label: GENDER_LABELS[value] }));

/** Selects the men's or the women's ratings. */
export function GenderControl(
  props: Pick<ChoiceProps<Gender>, 'value' | 'onChange'>,
): ReactElement {
  return (
    <View style={styles.frame}>
      <SegmentedControl label="Ratings for" choices={GENDER_CHOICES} {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { minWidth: 164 },
});
