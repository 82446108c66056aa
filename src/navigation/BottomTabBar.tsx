import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Icon, Text, Touchable, type IconName } from '@/components/common';
import { useAppSelector } from '@/store/hooks';
import { selectActiveRound } from '@/store/rounds/roundSelectors';
import { createThemedStyles, radii, spacing, useAppTheme } from '@/theme';

import { PlayBall } from './PlayBall';
import type { TabRoutes } from './routes';

const CREST_HEIGHT = 30;

function Hill(): ReactElement {
  const styles = useStyles();
  const { colors } = useAppTheme();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.hill]}>
      <Svg width="100%" height={CREST_HEIGHT} viewBox="0 0 390 30" preserveAspectRatio="none">
        <Path d="M0 14C60 4 120 8 195 20S330 22 390 9V30H0Z" fill={colors.hillBack} />
        <Path d="M0 28C70 16 130 16 195 22S330 26 390 17V30H0Z" fill={colors.brand} />
      </Svg>
      <View style={styles.hillBody} />
    </View>
  );
}

interface TabProps {
  label: string;
  spokenLabel?: string;
  isSelected: boolean;
  onPress: () => void;
  children: ReactNode;
}

function Tab({
  label,
  spokenLabel = label,
  isSelected,
  onPress,
  children,
}: TabProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="tab"
      aria-label={spokenLabel}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      {children}
      <Text variant="micro" color={isSelected ? 'onBrand' : 'onBrandVariant'}>
        {label}
      </Text>
    </Touchable>
  );
}

export function BottomTabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  const roundId = useAppSelector((appState) => selectActiveRound(appState)?.id);
  const holeNumber = useAppSelector(
    (appState) => selectActiveRound(appState)?.progress.currentHole,
  );
  const selectedName = state.routes[state.index]?.name;

  function renderIconTab(name: keyof TabRoutes, icon: IconName): ReactElement {
    const isSelected = name === selectedName;
    return (
      <Tab label={name} isSelected={isSelected} onPress={() => navigation.navigate(name)}>
        <View style={[styles.iconPill, isSelected && styles.selectedIconPill]}>
          <Icon name={icon} size={24} color={isSelected ? 'onBrand' : 'onBrandVariant'} />
        </View>
      </Tab>
    );
  }

  return (
    <View
      role="tablist"
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}
    >
      <Hill />
      {renderIconTab('Feed', 'account-group')}
      {renderIconTab('Stats', 'chart-line')}
      <Tab
        label="Play"
        spokenLabel={roundId && `Play, round in progress on hole ${holeNumber}`}
        isSelected={selectedName === 'Play'}
        onPress={() => {
          navigation.navigate('Play');
          if (roundId) navigation.navigate('HolePlay', { roundId });
        }}
      >
        <PlayBall holeNumber={holeNumber} />
      </Tab>
      {renderIconTab('Leagues', 'trophy')}
      {renderIconTab('Profile', 'account-circle')}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
  hill: { pointerEvents: 'box-none' },
  // The overlap hides the seam between the crest and the body.
  hillBody: { flex: 1, marginTop: -1, backgroundColor: colors.brand },
  tab: { flex: 1, alignItems: 'center', gap: spacing.xs },
  iconPill: {
    width: 54,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  selectedIconPill: { backgroundColor: colors.brandTint },
}));
