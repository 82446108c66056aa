import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Avatar, Column, Icon, Row, Text } from '@/components/common';
import type { Standing } from '@/components/leaderboard/StandingRow';
import { createThemedStyles, radii, spacing } from '@/theme';
import { getFirstName } from '@/utils/formatText';

/** Left to right: second, first, third. */
const STEPS = [
  { index: 1, label: '2nd', avatarSize: 56 },
  { index: 0, label: '1st', avatarSize: 72 },
  { index: 2, label: '3rd', avatarSize: 56 },
];

function PodiumStep({
  standing,
  avatarSize,
}: {
  standing: Standing;
  avatarSize: number;
}): ReactElement {
  const styles = useStyles();
  const { name, isViewer, scoreText } = standing;
  const isLeader = standing.position === 1;
  return (
    <Column align="center" gap="xxs" style={styles.step}>
      {isLeader && <Icon name="crown" size={26} color="gold" />}
      <View style={[styles.ring, isLeader && styles.leaderRing]}>
        <Avatar name={name} size={avatarSize} />
      </View>
      <Text variant="label" color="onBrand" numberOfLines={1}>
        {isViewer ? 'You' : getFirstName(name)}
      </Text>
      <Text variant="figure" color="onBrand">
        {scoreText}
      </Text>
    </Column>
  );
}

function VacantStep({ label, avatarSize }: { label: string; avatarSize: number }): ReactElement {
  const styles = useStyles();
  return (
    <Column align="center" gap="xxs" style={styles.step}>
      <Column
        align="center"
        justify="center"
        style={[styles.ring, styles.vacantRing, { width: avatarSize, height: avatarSize }]}
      >
        <Icon name="trophy-outline" size={avatarSize / 2.4} color="onBrandVariant" />
      </Column>
      <Text variant="label" color="onBrandVariant">
        {label}
      </Text>
      <Text variant="figure" color="onBrandVariant">
        –
      </Text>
    </Column>
  );
}

/** Hidden from screen readers, because the leaderboard repeats it. */
export function Podium({ standings }: { standings: Standing[] }): ReactElement {
  const styles = useStyles();
  return (
    <Row aria-hidden justify="center" align="flex-end" style={styles.podium}>
      {STEPS.map(({ index, label, avatarSize }) => {
        const standing = standings[index];
        return standing?.scoreText ? (
          <PodiumStep key={index} standing={standing} avatarSize={avatarSize} />
        ) : (
          <VacantStep key={index} label={label} avatarSize={avatarSize} />
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  podium: { minHeight: 162 },
  step: { width: 100, paddingHorizontal: spacing.xs },
  ring: { borderWidth: 3, borderRadius: radii.pill, borderColor: colors.brandTint },
  leaderRing: { borderColor: colors.gold },
  vacantRing: { borderWidth: 2, borderStyle: 'dashed', borderColor: colors.hillBack },
}));
