import { LIMITS } from '@tap-in/golf-rules';
import { useState, type ReactElement } from 'react';
import { useDebouncedCallback } from 'use-debounce';

import { TextField, type TextFieldProps } from '@/components/common';

const SAVE_DELAY_MS = 300;
const MAX_SAVE_DELAY_MS = 2000;
const MAX_SINGLE_LINE_LENGTH = 20;

interface NoteFieldProps extends TextFieldProps {
  note: string;
  /** Resolves to whether `note` was stored. */
  onSave: (note: string) => Promise<boolean>;
}

/** A note without a Save button. It is stored while the golfer types, and when the field unmounts. */
export function NoteField({ note, onSave, ...fieldProps }: NoteFieldProps): ReactElement {
  const [unsavedText, setUnsavedText] = useState<string | null>(null);
  const shownText = unsavedText ?? note;
  const saveText = useDebouncedCallback(
    async (text: string) => {
      if (await onSave(text)) setUnsavedText((current) => (current === text ? null : current));
    },
    SAVE_DELAY_MS,
    { maxWait: MAX_SAVE_DELAY_MS, flushOnExit: true },
  );

  return (
    <TextField
      icon="pencil-outline"
      isLabelInline
      multiline
      numberOfLines={shownText.length > MAX_SINGLE_LINE_LENGTH ? undefined : 1}
      // iOS scrolls a multiline field above the keyboard only when the field itself does not scroll.
      scrollEnabled={false}
      submitBehavior="blurAndSubmit"
      returnKeyType="done"
      maxLength={LIMITS.noteLength.max}
      value={shownText}
      onChangeText={(text) => {
        setUnsavedText(text);
        void saveText(text);
      }}
      {...fieldProps}
    />
  );
}
