import type { CardHole } from '@tap-in/golf-rules';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton, ScreenFrame } from '@/components/common';
import { useLayoutSize } from '@/components/map/drawing/useLayoutSize';
import { HoleHeader } from '@/components/map/HoleHeader';
import type { HoleScene } from '@/components/map/overlay/useHoleOverlay';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { createThemedStyles } from '@/theme';

import { FullScreenMap, type MapContent } from './FullScreenMap';
import { useSatelliteView } from './useSatelliteView';

interface MapScreenLayoutProps extends MapContent {
  hole: Pick<CardHole, 'number' | 'par' | 'yards' | 'strokeIndex'>;
  /** `undefined` while the hole's layout loads. */
  scene: HoleScene | undefined;
  onHoleChange?: (offset: 1 | -1) => void;
  /** The panel under the map, which overlaps it by `radii.sheet`. */
  children: ReactNode;
}

/** A full-screen map of one hole under the hole header, with the switch to the satellite view. */
export function MapScreenLayout({
  hole,
  scene,
  onHoleChange,
  children,
  ...mapContent
}: MapScreenLayoutProps): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const [size, handleLayout] = useLayoutSize();
  const { SatelliteMap, isPreferred, togglePreference } = useSatelliteView();
  // The satellite view is the only picture of an unmapped hole.
  const isSatelliteForced = SatelliteMap !== null && scene?.layout.terrain === null;
  const isSatellite = isSatelliteForced || (SatelliteMap !== null && isPreferred);

  return (
    <ScreenFrame hasDarkTop>
      <HoleHeader
        holeNumber={hole.number}
        par={hole.par}
        yards={hole.yards}
        strokeIndex={hole.strokeIndex}
        leading={
          <IconButton icon="arrow-left" label="Back" isOverlay onPress={navigation.goBack} />
        }
        trailing={
          !isSatelliteForced && (
            <IconButton
              icon={isSatellite ? 'map-outline' : 'layers-outline'}
              label={isSatellite ? 'Show drawn map' : 'Show satellite view'}
              isOverlay
              onPress={togglePreference}
            />
          )
        }
        onPrevious={onHoleChange && (() => onHoleChange(-1))}
        onNext={onHoleChange && (() => onHoleChange(1))}
      />
      <View testID="map-frame" onLayout={handleLayout} style={styles.map}>
        {scene && size && (
          <FullScreenMap
            {...mapContent}
            scene={scene}
            holeKey={String(hole.number)}
            size={size}
            SatelliteMap={isSatellite ? SatelliteMap : null}
          />
        )}
      </View>
      {children}
    </ScreenFrame>
  );
}

const useStyles = createThemedStyles(({ mapColors }) => ({
  map: { flex: 1, backgroundColor: mapColors.land },
}));
