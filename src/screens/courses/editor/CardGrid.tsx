import type { HoleFigureName } from '@tap-in/golf-rules';
import type { ReactElement } from 'react';
import { Controller, useFormState } from 'react-hook-form';
import { TextInput } from 'react-native';

import { Card, Column, Row, Text } from '@/components/common';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { createThemedStyles, fontFamilies, radii, sizes, spacing, useAppTheme } from '@/theme';
import { BLANK } from '@/utils/formatNumbers';

import { FIGURE_COLUMNS, type CardForm } from './cardSchema';

interface HoleFieldsProps {
  control: CardForm['control'];
  holeNumber: number;
}

interface FigureFieldProps extends HoleFieldsProps {
  name: HoleFigureName;
  label: string;
}

function FigureField({ control, holeNumber, name, label }: FigureFieldProps): ReactElement {
  const styles = useStyles();
  const theme = useAppTheme();
  return (
    <Controller
      control={control}
      name={`holes.${holeNumber - 1}.${name}`}
      render={({ field, fieldState }) => (
        <TextInput
          ref={field.ref}
          aria-label={`${label}, hole ${holeNumber}`}
          value={field.value}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          placeholder={BLANK}
          placeholderTextColor={theme.colors.onSurfaceVariant}
          keyboardAppearance={theme.dark ? 'dark' : 'light'}
          inputMode="numeric"
          maxLength={4}
          selectTextOnFocus
          style={[styles.column, styles.input, fieldState.invalid && styles.invalidInput]}
        />
      )}
    />
  );
}

function HoleFields({ control, holeNumber }: HoleFieldsProps): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="xs">
      <Row gap="sm">
        <Text variant="figureSmall" color="primary" style={styles.holeColumn}>
          {holeNumber}
        </Text>
        {FIGURE_COLUMNS.map((column) => (
          <FigureField key={column.name} control={control} holeNumber={holeNumber} {...column} />
        ))}
      </Row>
      <HoleErrors control={control} holeNumber={holeNumber} />
    </Column>
  );
}

function HoleErrors({ control, holeNumber }: HoleFieldsProps): ReactElement | null {
  const { errors } = useFormState({ control });
  const { par, strokeIndex, yards } = errors.holes?.[holeNumber - 1] ?? {};
  const message = (par ?? strokeIndex ?? yards)?.message;
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text role="alert" variant="caption" color="error" align="right">
      {message}
    </Text>
  );
}

interface CardGridProps {
  control: CardForm['control'];
  holeNumbers: number[];
}

/** A row of fields for each of `holeNumbers`, under the column headings. */
export function CardGrid({ control, holeNumbers }: CardGridProps): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <Row gap="sm" aria-hidden>
        <Text variant="micro" color="onSurfaceVariant" style={styles.holeColumn}>
          Hole
        </Text>
        {FIGURE_COLUMNS.map(({ name, label }) => (
          <Text key={name} variant="micro" color="onSurfaceVariant" style={styles.column}>
            {label}
          </Text>
        ))}
      </Row>
      {holeNumbers.map((holeNumber) => (
        <HoleFields key={holeNumber} control={control} holeNumber={holeNumber} />
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: spacing.sm },
  holeColumn: { width: 36, textAlign: 'center' },
  column: { flex: 1, minWidth: 0, textAlign: 'center' },
  input: {
    minHeight: sizes.touchTarget,
    padding: 0,
    borderRadius: radii.key,
    borderWidth: sizes.hairline,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surfaceVariant,
    fontFamily: fontFamilies.semiBold,
    fontSize: 16,
    color: colors.onSurface,
  },
  invalidInput: { borderColor: colors.error, backgroundColor: colors.errorContainer },
}));
