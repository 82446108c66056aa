import { calculateHazardDistances, type GeoPoint, type HazardDistance } from '@tap-in/golf-rules';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Column, IconTile, Notice, Row, RowGroup, Sheet, Text } from '@/components/common';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { spacing } from '@/theme';
import { formatInteger } from '@/utils/formatNumbers';

import { listHazards, planShot, type HoleLayout } from '../holeLayout';

function HazardRow({
  hazard: { kind, side, reachYards, carryYards },
}: {
  hazard: HazardDistance;
}): ReactElement {
  const name = `${kind === 'bunker' ? 'Bunker' : 'Water'} ${side}`;
  const figures = Object.entries({ Reach: reachYards, Carry: carryYards });
  return (
    <Row
      accessible
      role="group"
      aria-label={`${name}: reach ${reachYards}, ${carryYards === null ? 'no carry' : `carry ${carryYards}`}`}
      gap="md"
      style={styles.row}
    >
      <IconTile
        icon={kind === 'bunker' ? 'grain' : 'waves'}
        tone={kind === 'bunker' ? 'warning' : 'primary'}
      />
      <Column flex={1}>
        <Text variant="bodyStrong">{name}</Text>
      </Column>
      {figures.map(([label, yards]) => (
        <Column key={label} align="flex-end" style={styles.figure}>
          <Text variant="figureSmall">{formatInteger(yards)}</Text>
          <Text variant="micro" color="onSurfaceVariant">
            {label}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

interface HazardSheetProps {
  layout: HoleLayout;
  /** The golfer's position, or `null` to measure from the tee. */
  position: GeoPoint | null;
  onClose: () => void;
}

/** Every hazard of the next shot, including those whose label has no room on the map. */
export function HazardSheet({ layout, position, onClose }: HazardSheetProps): ReactElement {
  const navigation = useAppNavigation();
  const { courseId, holeNumber, green, terrain } = layout;
  const plan = planShot(layout, position);
  const target = plan?.landingPoint ?? green?.center;
  const hazards =
    plan && target ? calculateHazardDistances(plan.origin, target, listHazards(layout)) : [];

  function openGreenPosition(): void {
    onClose();
    navigation.navigate('GreenPosition', { courseId, holeNumber });
  }

  return (
    <Sheet
      title="Hazards"
      subtitle={plan?.isFromTee === false ? 'Yards from where you stand' : 'Yards from the tee'}
      onClose={onClose}
      footer={
        <Button
          label="Green in the wrong spot? Move it"
          variant="text"
          onPress={openGreenPosition}
        />
      }
    >
      {hazards.length > 0 ? (
        <RowGroup>
          {hazards.map((hazard, index) => (
            <HazardRow key={index} hazard={hazard} />
          ))}
        </RowGroup>
      ) : (
        <Notice
          icon="information-outline"
          tone="neutral"
          message={
            terrain
              ? 'The map shows no sand or water in range of this shot.'
              : 'The sand and water on this hole aren’t mapped.'
          }
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm },
  figure: { minWidth: 44 },
});
