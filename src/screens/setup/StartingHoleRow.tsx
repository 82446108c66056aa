import { resolveStartingHole, type CardHole } from '@tap-in/golf-rules';
import { useState, type ReactElement } from 'react';

import { ListRow, Row, Sheet, Text, Touchable } from '@/components/common';
import { createThemedStyles, radii, sizes } from '@/theme';

interface StartingHoleRowProps {
  card: CardHole[];
  value: number | undefined;
  onChange: (holeNumber: number) => void;
}

export function StartingHoleRow({ card, value, onChange }: StartingHoleRowProps): ReactElement {
  const styles = useStyles();
  const [isChoosing, setIsChoosing] = useState(false);
  const startingHole = resolveStartingHole(card, value);

  function selectHole(holeNumber: number): void {
    setIsChoosing(false);
    onChange(holeNumber);
  }

  function renderKey({ number, par }: CardHole): ReactElement {
    const isSelected = number === startingHole;
    return (
      <Touchable
        key={number}
        role="radio"
        aria-label={`Hole ${number}`}
        aria-checked={isSelected}
        onPress={() => selectHole(number)}
        style={[styles.key, card.length === 9 && styles.wideKey, isSelected && styles.selectedKey]}
      >
        <Text variant="figureSmall" color={isSelected ? 'onPrimary' : 'onSurface'}>
          {number}
        </Text>
        {par !== null && (
          <Text variant="micro" color={isSelected ? 'onPrimary' : 'onSurfaceVariant'}>
            Par {par}
          </Text>
        )}
      </Touchable>
    );
  }

  return (
    <>
      <ListRow
        title="Starting hole"
        value={String(startingHole)}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <Sheet title="Starting hole" onClose={() => setIsChoosing(false)}>
          <Row role="radiogroup" aria-label="Starting hole" gap="sm" align="stretch" isWrapping>
            {card.map(renderKey)}
          </Row>
        </Sheet>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // The bases give three full rows: six keys each for 18 holes, three for nine.
  key: {
    flexBasis: '13.5%',
    flexGrow: 1,
    minHeight: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.key,
    backgroundColor: colors.surfaceVariant,
  },
  wideKey: { flexBasis: '30%' },
  selectedKey: { backgroundColor: colors.primary },
}));
