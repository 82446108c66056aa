import { filterByDrill, LIMITS } from '@tap-in/golf-rules';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { Card, Column, Icon, IconButton, Row, Text, Touchable } from '@/components/common';
import { createThemedStyles, radii } from '@/theme';
import { formatPercent } from '@/utils/formatNumbers';
import { parseNumber } from '@/utils/numberInput';

import { SUGGESTED_DRILLS } from './drills';
import type { PracticeForm } from './usePracticeForm';

interface CounterKeyProps {
  isSuccess: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

function CounterKey({ isSuccess, isDisabled, onPress }: CounterKeyProps): ReactElement {
  const styles = useStyles();
  const color = isSuccess ? 'onBall' : 'onBrand';
  return (
    <Touchable
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.key, isSuccess && styles.successKey]}
    >
      <Icon name={isSuccess ? 'check-bold' : 'close-thick'} size={28} color={color} />
      <Text variant="titleSmall" color={color}>
        {isSuccess ? 'Made' : 'Missed'}
      </Text>
    </Touchable>
  );
}

/** One tap, with the totals that it produced. */
interface CountedAttempt {
  isSuccess: boolean;
  successes: number;
  attempts: number;
}

/** Two large keys that count into the form's `successes` and `attempts` fields. */
export function AttemptCounter({ form }: { form: PracticeForm }): ReactElement {
  const { control, setValue, clearErrors } = form;
  const [type, drill, successesText, attemptsText] = useWatch({
    control,
    name: ['type', 'drill', 'successes', 'attempts'],
  });
  const [undoStack, setUndoStack] = useState<CountedAttempt[]>([]);

  const successes = parseNumber(successesText) ?? 0;
  const attempts = parseNumber(attemptsText) ?? 0;
  const [suggestedDrill] = filterByDrill(SUGGESTED_DRILLS, { type, drill });
  const lastAttempt = undoStack.at(-1);
  // Typing a total or saving the session invalidates the stack.
  const canUndo = lastAttempt?.successes === successes && lastAttempt.attempts === attempts;

  function changeTotals(isSuccess: boolean, step: 1 | -1): CountedAttempt {
    const totals = { successes: successes + (isSuccess ? step : 0), attempts: attempts + step };
    for (const name of ['successes', 'attempts'] as const) {
      setValue(name, totals.attempts === 0 ? '' : String(totals[name]), { shouldDirty: true });
      clearErrors(name);
    }
    return { isSuccess, ...totals };
  }

  function countAttempt(isSuccess: boolean): void {
    void impactAsync(ImpactFeedbackStyle.Light);
    setUndoStack([...undoStack, changeTotals(isSuccess, 1)]);
  }

  function undoAttempt(): void {
    if (lastAttempt) changeTotals(lastAttempt.isSuccess, -1);
    setUndoStack(undoStack.slice(0, -1));
  }

  return (
    <Card variant="brand">
      <Column gap="sm">
        <Text variant="caption" color="onBrandVariant">
          {suggestedDrill?.instructions ?? 'Tap after each ball, or type the totals below.'}
        </Text>
        <Row>
          <Row flex={1} gap="md" align="baseline" aria-live="polite" isWrapping>
            <Text variant="figureLarge" color="onBrand">
              {successes} of {attempts}
            </Text>
            {attempts > 0 && (
              <Text variant="figureSmall" color={successes > attempts ? 'gold' : 'brandAccent'}>
                {successes > attempts ? 'Too many makes' : formatPercent(successes / attempts)}
              </Text>
            )}
          </Row>
          <IconButton
            icon="undo-variant"
            label="Undo last ball"
            color="onBrand"
            isDisabled={!canUndo}
            onPress={undoAttempt}
          />
        </Row>
        <Row gap="md">
          {[false, true].map((isSuccess) => (
            <CounterKey
              key={String(isSuccess)}
              isSuccess={isSuccess}
              isDisabled={attempts >= LIMITS.practiceAttempts.max}
              onPress={() => countAttempt(isSuccess)}
            />
          ))}
        </Row>
      </Column>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  key: {
    flex: 1,
    minHeight: 92,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.key,
    backgroundColor: colors.brandTint,
  },
  successKey: { backgroundColor: colors.ball },
}));
