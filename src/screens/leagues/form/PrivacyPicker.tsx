import type { ReactElement } from 'react';

import { Card, Column, Icon, IconTile, ListRow, Text } from '@/components/common';
import { createThemedStyles, spacing } from '@/theme';

const LABEL = 'Who can join';

const OPTIONS = [
  {
    isPrivate: false,
    icon: 'earth',
    title: 'Public',
    subtitle: 'Anyone can find it and join. Right for a club or an open season.',
  },
  {
    isPrivate: true,
    icon: 'lock',
    title: 'Private',
    subtitle: 'Golfers need your code, and an admin approves each one.',
  },
] as const;

interface PrivacyPickerProps {
  isPrivate: boolean;
  onChange: (isPrivate: boolean) => void;
}

export function PrivacyPicker({ isPrivate, onChange }: PrivacyPickerProps): ReactElement {
  const styles = useStyles();

  return (
    <Column role="radiogroup" aria-label={LABEL} gap="sm">
      <Text variant="label">{LABEL}</Text>
      {OPTIONS.map((option) => {
        const isSelected = option.isPrivate === isPrivate;
        return (
          <Card key={option.title} style={[styles.option, isSelected && styles.selectedOption]}>
            <ListRow
              role="radio"
              aria-checked={isSelected}
              title={option.title}
              subtitle={option.subtitle}
              leading={<IconTile icon={option.icon} tone={isSelected ? 'primary' : 'neutral'} />}
              trailing={
                <Icon
                  name={isSelected ? 'check-circle' : 'circle-outline'}
                  color={isSelected ? 'primary' : 'outline'}
                />
              }
              onPress={() => onChange(option.isPrivate)}
            />
          </Card>
        );
      })}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  option: { paddingVertical: spacing.xxs },
  selectedOption: { borderColor: colors.primary },
}));
