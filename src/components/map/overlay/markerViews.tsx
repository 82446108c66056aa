import type { HazardKind } from '@tap-in/golf-rules';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { Text } from '@/components/common';
import { createThemedStyles, radii, spacing } from '@/theme';

import { FlagGlyph } from '../drawing/FlagGlyph';

export const FLAG_BOX = { width: 30, height: 28, cupY: 25 };

export function Flag(): ReactElement {
  return (
    <Svg width={FLAG_BOX.width} height={FLAG_BOX.height}>
      <FlagGlyph x={FLAG_BOX.width / 2} y={FLAG_BOX.cupY} />
    </Svg>
  );
}

export function PlayerDot(): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.disc, styles.playerHalo]}>
      <View style={styles.player} />
    </View>
  );
}

export function TargetRing(): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.disc, styles.targetRing]}>
      <View style={styles.targetCenter} />
    </View>
  );
}

export function ShotDot({ number, isGhost }: { number?: number; isGhost?: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.disc, isGhost ? styles.ghost : styles.shot]}>
      {number !== undefined && (
        <Text variant="figureTiny" color="onBall" allowFontScaling={false} style={styles.smallText}>
          {number}
        </Text>
      )}
    </View>
  );
}

export interface MapLabelProps {
  text: string;
  /** The side of its point on which the label sits. */
  side: 'left' | 'right';
  kind: 'toTarget' | 'toGreen' | 'shot' | HazardKind;
}

/** `gap` is the space between a label and its point, and `characterWidth` is an upper bound. */
export const LABEL_METRICS = {
  toTarget: { gap: 22, height: 30, characterWidth: 12 },
  toGreen: { gap: 22, height: 30, characterWidth: 12 },
  shot: { gap: 20, height: 22, characterWidth: 6.5 },
  bunker: { gap: 4, height: 22, characterWidth: 7.5 },
  water: { gap: 6, height: 22, characterWidth: 7.5 },
};

export function MapLabel({ text, side, kind }: MapLabelProps): ReactElement {
  const styles = useStyles();
  const { gap } = LABEL_METRICS[kind];
  const isLarge = kind === 'toTarget' || kind === 'toGreen';
  return (
    <View
      style={[
        styles.label,
        styles[side],
        side === 'left' ? { marginRight: gap } : { marginLeft: gap },
        isLarge && styles.largeLabel,
        kind === 'toGreen' && styles.lightLabel,
      ]}
    >
      {(kind === 'bunker' || kind === 'water') && <View style={[styles.swatch, styles[kind]]} />}
      <Text
        variant="figureSmall"
        color={kind === 'toGreen' ? 'onBall' : 'onBrand'}
        allowFontScaling={false}
        numberOfLines={1}
        style={!isLarge && styles.smallText}
      >
        {text}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, mapColors }) => ({
  disc: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  playerHalo: { backgroundColor: mapColors.playerHalo },
  player: {
    width: 19,
    height: 19,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.ball,
    backgroundColor: mapColors.player,
  },
  targetRing: { borderWidth: 2, borderColor: colors.ball, backgroundColor: colors.brandTint },
  targetCenter: { width: 6, height: 6, borderRadius: radii.pill, backgroundColor: colors.ball },
  shot: { borderWidth: 1, borderColor: mapColors.scrim, backgroundColor: colors.ball },
  ghost: { backgroundColor: mapColors.ghostLine },
  smallText: { fontSize: 14, lineHeight: 17 },
  label: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.overlay,
  },
  left: { alignSelf: 'flex-end' },
  right: { alignSelf: 'flex-start' },
  largeLabel: { paddingHorizontal: spacing.md },
  lightLabel: { backgroundColor: colors.ball },
  swatch: { width: 7, height: 7, borderRadius: radii.pill },
  bunker: { backgroundColor: mapColors.sand },
  water: { backgroundColor: mapColors.waterMark },
}));
