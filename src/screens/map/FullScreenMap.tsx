import type { GeoPoint } from '@tap-in/golf-rules';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, IconButton } from '@/components/common';
import type { Size } from '@/components/map/drawing/camera';
import { fitHoleView, getHoleAxis } from '@/components/map/drawing/holeView';
import { useHoleHeaderInset } from '@/components/map/HoleHeader';
import { MapCredit } from '@/components/map/MapCredit';
import { isSceneLive, type HoleScene } from '@/components/map/overlay/useHoleOverlay';
import { ACCESSORY_SIZE, DISTANCE_CARD_SIZES } from '@/components/map/rangefinder/DistanceCard';
import { SatelliteHoleMap } from '@/components/map/satellite/SatelliteHoleMap';
import { UnmappedHole } from '@/components/map/UnmappedHole';
import { VectorHoleMap } from '@/components/map/VectorHoleMap';
import type { SatelliteMapComponent } from '@/services/satelliteMap';
import { radii, sizes, spacing } from '@/theme';

import { useMapFraming } from './useMapFraming';

const BUTTONS_WIDTH = sizes.touchTarget + spacing.md;

export interface MapContent {
  /** The distances, at the top left. */
  card?: ReactNode;
  /** Shown under `card`. */
  accessory?: ReactNode;
  /** Overlay buttons at the bottom right, under the zoom button. */
  buttons?: ReactNode;
  /** Receives `null` when the golfer clears the tapped point. */
  onTap?: (position: GeoPoint | null) => void;
}

interface FullScreenMapProps extends MapContent {
  scene: HoleScene;
  holeKey: string;
  size: Size;
  /** `null` shows the vector map. */
  SatelliteMap: SatelliteMapComponent | null;
}

export function FullScreenMap({
  scene,
  holeKey,
  size,
  SatelliteMap,
  card,
  accessory,
  buttons,
  onTap,
}: FullScreenMapProps): ReactElement {
  const { layout, shots } = scene;
  const insets = { top: useHoleHeaderInset(), bottom: radii.sheet };
  const { focusPoints, cameraKey, button, registerGesture } = useMapFraming(
    layout,
    holeKey,
    isSceneLive(scene),
  );
  const cardBox = { x: spacing.md, y: insets.top + spacing.sm, ...DISTANCE_CARD_SIZES.regular };
  const buttonsHeight =
    insets.bottom + spacing.xl + (buttons ? 2 : 1) * (sizes.touchTarget + spacing.sm);
  const padding = {
    top: insets.top + spacing.xxl + spacing.sm,
    right: BUTTONS_WIDTH + (card ? 0 : spacing.xxl),
    bottom: insets.bottom + spacing.xxl + spacing.sm,
    left: spacing.xxl + (card ? cardBox.width : 0),
  };
  const hasMap = SatelliteMap !== null || getHoleAxis(layout, shots).length > 0;
  const view = hasMap ? fitHoleView({ layout, shots, size, padding, focusPoints }) : null;
  const mapProps = {
    scene,
    coveredBoxes: [
      { x: 0, y: 0, width: size.width, height: insets.top },
      {
        x: size.width - BUTTONS_WIDTH,
        y: size.height - buttonsHeight,
        width: BUTTONS_WIDTH,
        height: buttonsHeight,
      },
      ...(card ? [cardBox] : []),
      ...(accessory ? [{ x: cardBox.x, y: cardBox.y + cardBox.height, ...ACCESSORY_SIZE }] : []),
    ],
    onTap: (position: GeoPoint) => onTap?.(position),
    onGestureEnd: registerGesture,
  };

  return (
    <>
      {view && SatelliteMap && (
        <SatelliteHoleMap
          {...mapProps}
          SatelliteMap={SatelliteMap}
          view={view}
          cameraKey={cameraKey}
          insets={insets}
        />
      )}
      {view && !SatelliteMap && <VectorHoleMap key={cameraKey} {...mapProps} view={view} />}
      {!view && <UnmappedHole size={size} />}
      <Column
        gap="sm"
        align="flex-start"
        style={[styles.controls, { top: cardBox.y, left: cardBox.x }]}
      >
        {card}
        {accessory}
      </Column>
      <Column gap="sm" align="flex-end" style={[styles.controls, styles.buttons]}>
        {scene.tappedPoint && (
          <IconButton
            icon="close"
            label="Clear the tapped point"
            isOverlay
            onPress={() => onTap?.(null)}
          />
        )}
        {hasMap && <IconButton {...button} isOverlay />}
        {buttons}
        {layout.terrain && <MapCredit />}
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  controls: { position: 'absolute', pointerEvents: 'box-none' },
  buttons: { right: spacing.md, bottom: radii.sheet + spacing.sm },
});
