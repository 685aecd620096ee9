import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, {
  Circle,
  Marker,
  PROVIDER_GOOGLE,
  type LatLng,
  type MapMarkerProps,
  type MapPressEvent,
  type Region,
} from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import type { MapCamera, MapProps } from '@/adapters/map';
import {
  CampusMarkerView,
  CircleLabelView,
  PinMarkerView,
  PRICE_MARKER_Z_INDEXES,
  PriceMarkerView,
} from '@/adapters/map-markers';
import type { Coordinates } from '@/api/generated';
import { colors, motion } from '@/constants/theme';
import { getBoundsAround, type Bounds } from '@/utils/geometry';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const BOTTOM_ANCHOR = { x: 0.5, y: 1 };
const MARKER_DRAW_DURATION_MS = 1000;
const MAP_STYLE = [{ featureType: 'poi.business', stylers: [{ visibility: 'off' }] }];

function toLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

function toCoordinates({ latitude, longitude }: LatLng): Coordinates {
  return { lat: latitude, lng: longitude };
}

function toRegion({ center, spanMeters }: MapCamera): Region {
  const { south, west, north, east } = getBoundsAround(center, spanMeters);
  return { ...toLatLng(center), latitudeDelta: north - south, longitudeDelta: east - west };
}

function toBounds({ latitude, longitude, latitudeDelta, longitudeDelta }: Region): Bounds {
  return {
    south: Math.max(-90, latitude - latitudeDelta / 2),
    west: Math.max(-180, longitude - longitudeDelta / 2),
    north: Math.min(90, latitude + latitudeDelta / 2),
    east: Math.min(180, longitude + longitudeDelta / 2),
  };
}

/**
 * Google Maps redraws a tracked marker on every frame, which makes a map of prices stutter.
 * This one is tracked only while it first draws, so different content needs a different key.
 */
function ViewMarker({ isMapReady, ...props }: MapMarkerProps & { isMapReady: boolean }) {
  const [isDrawn, setIsDrawn] = useState(false);

  useEffect(() => {
    if (!isMapReady) return;
    const timer = setTimeout(() => setIsDrawn(true), MARKER_DRAW_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isMapReady]);

  return <Marker {...props} tracksViewChanges={!isDrawn} />;
}

export function NativeMap({
  accessibilityLabel,
  camera,
  isInteractive = true,
  circle,
  priceMarkers = [],
  onPriceMarkerPress,
  campus,
  pin,
  onPinMove,
  onBoundsChange,
  onPress,
  bottomInset = 0,
  style,
}: MapProps) {
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const durationMs = useReducedMotion() ? 0 : motion.standardDurationMs;
  const { spanMeters, revision } = camera;
  const { lat, lng } = camera.center;

  useEffect(() => {
    // The native map ignores a camera change until it is ready.
    if (!isReady) return;
    mapRef.current?.animateToRegion(toRegion({ center: { lat, lng }, spanMeters }), durationMs);
  }, [isReady, lat, lng, spanMeters, revision, durationMs]);

  function handlePress({ nativeEvent }: MapPressEvent) {
    // Android also reports a marker press as a map press.
    if (nativeEvent.action === 'marker-press') return;
    onPinMove?.(toCoordinates(nativeEvent.coordinate));
    onPress?.();
  }

  return (
    <View style={[styles.container, !isInteractive && styles.inert, style]}>
      <MapView
        ref={mapRef}
        provider={PROVIDER_GOOGLE}
        accessibilityLabel={accessibilityLabel}
        initialRegion={toRegion(camera)}
        customMapStyle={MAP_STYLE}
        mapPadding={{ top: 0, right: 0, bottom: bottomInset, left: 0 }}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onMapReady={() => setIsReady(true)}
        onPress={handlePress}
        onRegionChangeComplete={(region, { isGesture }) => {
          if (isGesture) onBoundsChange?.(toBounds(region));
        }}
        style={StyleSheet.absoluteFill}
      >
        {circle && (
          <Circle
            center={toLatLng(circle.center)}
            radius={circle.radiusMeters}
            fillColor={colors.mapCircleFill}
            strokeColor={colors.lime700}
            strokeWidth={2}
          />
        )}
        {circle?.label ? (
          <ViewMarker
            key={circle.label}
            isMapReady={isReady}
            coordinate={toLatLng(circle.center)}
            anchor={CENTER_ANCHOR}
          >
            <CircleLabelView label={circle.label} />
          </ViewMarker>
        ) : null}
        {campus && (
          <ViewMarker
            key={campus.label}
            isMapReady={isReady}
            coordinate={toLatLng(campus.coordinates)}
            anchor={CENTER_ANCHOR}
            accessibilityLabel={campus.label}
          >
            <CampusMarkerView label={campus.label} />
          </ViewMarker>
        )}
        {priceMarkers.map((marker) => (
          <ViewMarker
            key={`${marker.id}:${marker.label}:${marker.badge}:${marker.variant}`}
            isMapReady={isReady}
            coordinate={toLatLng(marker.coordinates)}
            anchor={CENTER_ANCHOR}
            zIndex={PRICE_MARKER_Z_INDEXES[marker.variant]}
            accessibilityLabel={marker.accessibilityLabel}
            stopPropagation
            onPress={() => onPriceMarkerPress?.(marker.id)}
          >
            <PriceMarkerView marker={marker} />
          </ViewMarker>
        ))}
        {pin && (
          <ViewMarker
            isMapReady={isReady}
            coordinate={toLatLng(pin.coordinates)}
            anchor={BOTTOM_ANCHOR}
            accessibilityLabel={pin.label}
            draggable={Boolean(onPinMove)}
            onDragEnd={(event) => onPinMove?.(toCoordinates(event.nativeEvent.coordinate))}
          >
            <PinMarkerView />
          </ViewMarker>
        )}
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { backgroundColor: colors.gray100, overflow: 'hidden' },
  inert: { pointerEvents: 'none' },
});
