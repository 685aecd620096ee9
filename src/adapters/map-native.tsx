import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, {
  Circle,
  Marker,
  PROVIDER_GOOGLE,
  type LatLng,
  type MapPressEvent,
  type Region,
} from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import type { Coordinates } from '@/api/generated';
import { colors, motion } from '@/constants/theme';
import { getBoundsAround, type Bounds } from '@/utils/geometry';

import type { MapCamera, MapProps } from './map';
import { CampusMarkerView, CircleLabelView, PinMarkerView, PriceMarkerView } from './map-markers';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const BOTTOM_ANCHOR = { x: 0.5, y: 1 };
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
  const durationMs = useReducedMotion() ? 0 : motion.standardDurationMs;
  const { spanMeters, revision } = camera;
  const { lat, lng } = camera.center;

  useEffect(() => {
    mapRef.current?.animateToRegion(toRegion({ center: { lat, lng }, spanMeters }), durationMs);
  }, [lat, lng, spanMeters, revision, durationMs]);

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
          <Marker coordinate={toLatLng(circle.center)} anchor={CENTER_ANCHOR}>
            <CircleLabelView label={circle.label} />
          </Marker>
        ) : null}
        {campus && (
          <Marker
            coordinate={toLatLng(campus.coordinates)}
            anchor={CENTER_ANCHOR}
            accessibilityLabel={campus.label}
          >
            <CampusMarkerView label={campus.label} />
          </Marker>
        )}
        {priceMarkers.map((marker) => (
          <Marker
            key={marker.id}
            coordinate={toLatLng(marker.coordinates)}
            anchor={CENTER_ANCHOR}
            zIndex={marker.isSelected ? 2 : 1}
            accessibilityLabel={marker.accessibilityLabel}
            stopPropagation
            onPress={() => onPriceMarkerPress?.(marker.id)}
          >
            <PriceMarkerView label={marker.label} isSelected={marker.isSelected} />
          </Marker>
        ))}
        {pin && (
          <Marker
            coordinate={toLatLng(pin.coordinates)}
            anchor={BOTTOM_ANCHOR}
            accessibilityLabel={pin.label}
            draggable={Boolean(onPinMove)}
            onDragEnd={(event) => onPinMove?.(toCoordinates(event.nativeEvent.coordinate))}
          >
            <PinMarkerView />
          </Marker>
        )}
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { backgroundColor: colors.gray100, overflow: 'hidden' },
  inert: { pointerEvents: 'none' },
});
