import { convertToRadians, type GeoPoint } from '@tap-in/golf-rules';
import Constants from 'expo-constants';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, {
  Marker,
  Polygon,
  Polyline,
  PROVIDER_GOOGLE,
  type Camera,
  type LatLng,
  type MapPressEvent,
} from 'react-native-maps';

import type { SatelliteCamera, SatelliteMapProps } from '@/services/satelliteMap';
import { useAppTheme } from '@/theme';

/** At zoom level 0, Google Maps shows the equator 256 points long. */
const EQUATOR_METERS_PER_POINT = 40_075_016.686 / 256;
/** Dash patterns are in meters on iOS and in pixels on Android, so lines differ by width instead. */
const LINE_WIDTHS = { shot: 3, aim: 1.5, ghost: 1.5 };

export function hasGoogleMapsApiKey(): boolean {
  return Constants.expoConfig?.extra?.hasGoogleMapsApiKey?.[Platform.OS] === true;
}

function convertToLatLng({ lat, lng }: GeoPoint): LatLng {
  return { latitude: lat, longitude: lng };
}

function convertToGoogleCamera({
  center,
  bearingDegrees,
  metersPerPoint,
}: SatelliteCamera): Camera {
  const latitudeScale = Math.cos(convertToRadians(center.lat));
  return {
    center: convertToLatLng(center),
    heading: bearingDegrees,
    pitch: 0,
    zoom: Math.log2((EQUATOR_METERS_PER_POINT * latitudeScale) / metersPerPoint),
  };
}

export function GoogleSatelliteMap({
  camera,
  cameraKey,
  insets,
  outlines,
  lines,
  markers,
  onTap,
  onGestureEnd,
}: SatelliteMapProps): ReactElement {
  const { colors, mapColors } = useAppTheme();
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const resetCamera = useEffectEvent(() =>
    mapRef.current?.setCamera(convertToGoogleCamera(camera)),
  );

  useEffect(() => {
    if (isReady) resetCamera();
  }, [isReady, cameraKey]);

  function handlePress({ nativeEvent: { action, coordinate } }: MapPressEvent): void {
    // Android also reports a press on a marker here, with the marker's position.
    if (action !== 'marker-press') onTap({ lat: coordinate.latitude, lng: coordinate.longitude });
  }

  return (
    <MapView
      ref={mapRef}
      accessibilityLabel="Satellite view of the hole"
      provider={PROVIDER_GOOGLE}
      mapType="satellite"
      initialCamera={convertToGoogleCamera(camera)}
      // Android applies a padding to its map object without checking that it exists yet.
      mapPadding={isReady ? { ...insets, left: 0, right: 0 } : undefined}
      rotateEnabled={false}
      pitchEnabled={false}
      showsCompass={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onPress={handlePress}
      onRegionChangeComplete={(_region, { isGesture }) => isGesture && onGestureEnd()}
      style={StyleSheet.absoluteFill}
    >
      {outlines.map((ring, index) => (
        <Polygon
          key={index}
          coordinates={ring.map(convertToLatLng)}
          fillColor={colors.brandTint}
          strokeColor={mapColors.green}
          tappable={false}
        />
      ))}
      {lines.map(({ id, kind, points }) => (
        <Polyline
          key={id}
          coordinates={points.map(convertToLatLng)}
          strokeColor={kind === 'ghost' ? mapColors.ghostLine : colors.ball}
          strokeWidth={LINE_WIDTHS[kind]}
          tappable={false}
          zIndex={1}
        />
      ))}
      {markers.map(({ id, position, width, height, anchor, content }, index) => (
        <Marker
          key={id}
          coordinate={convertToLatLng(position)}
          anchor={anchor}
          tappable={false}
          zIndex={index}
        >
          <View collapsable={false} style={{ width, height }}>
            {content}
          </View>
        </Marker>
      ))}
    </MapView>
  );
}
