import type { HoleChanges, HoleScore } from '@tap-in/golf-rules';

/** The props of the keypad and of each of its rows. */
export interface HoleKeysProps {
  par: number | null;
  hole: HoleScore;
  onChange: (changes: HoleChanges) => void;
  /** Called when "Other" or "4+" opens its sheet. */
  onOpenPicker?: () => void;
  /** Says whose the labeled rows are, while the score keys pass between players. */
  labelPrefix?: string;
}
