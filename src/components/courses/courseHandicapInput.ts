import type { TextFieldProps } from '@/components/common';

/** The props of a text field whose value `courseHandicapField` validates. */
export function getCourseHandicapInputProps(holeCount: number): TextFieldProps {
  return {
    label: `Course handicap for ${holeCount} holes`,
    hint: 'Type +2 for a plus handicap, or leave it blank.',
    // The phone keypad is the only numeric one with a plus sign on both platforms.
    inputMode: 'tel',
    autoComplete: 'off',
    maxLength: 4,
  };
}
