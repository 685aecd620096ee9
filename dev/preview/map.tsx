import { useRef, useState, type CSSProperties, type PointerEvent, type WheelEvent } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MapCamera, MapProps } from '@/adapters/map';
import {
  CampusMarkerView,
  CircleLabelView,
  PinMarkerView,
  PRICE_MARKER_Z_INDEXES,
  PriceMarkerView,
} from '@/adapters/map-markers';
import { Touchable } from '@/components/ui/touchable';
import { colors } from '@/constants/theme';

import { MapStreets } from './map-streets';
import { createProjection, useMovableCamera, type Point, type Size } from './map-viewport';

const TAP_TOLERANCE_PIXELS = 4;
const ZOOM_PER_WHEEL_PIXEL = 0.002;
const MIN_SPAN_METERS = 200;
const MAX_SPAN_METERS = 200_000;

type Drag = {
  target: 'map' | 'pin';
  start: Point;
  startCamera: MapCamera;
  startPinPoint: Point;
  hasMoved: boolean;
};

function positionAt({ x, y }: Point, verticalAnchor = '-50%'): CSSProperties {
  return {
    position: 'absolute',
    left: x,
    top: y,
    width: 'max-content',
    transform: `translate(-50%, ${verticalAnchor})`,
  };
}

function SizedMap({
  size,
  isInteractive = true,
  circle,
  campus,
  pin,
  ...props
}: MapProps & { size: Size }) {
  const [camera, setCamera] = useMovableCamera(props.camera);
  const [draggedPinPoint, setDraggedPinPoint] = useState<Point | null>(null);
  const dragRef = useRef<Drag | null>(null);
  const projection = createProjection(camera, size);
  const pinPoint = draggedPinPoint ?? projection.toPoint(pin?.coordinates ?? camera.center);
  const circleDiameter = (circle?.radiusMeters ?? 0) * 2 * projection.pixelsPerMeter;

  function startDrag(event: PointerEvent, target: Drag['target']) {
    event.currentTarget.setPointerCapture(event.pointerId);
    const start = { x: event.clientX, y: event.clientY };
    dragRef.current = {
      target,
      start,
      startCamera: camera,
      startPinPoint: pinPoint,
      hasMoved: false,
    };
  }

  function moveDrag(event: PointerEvent) {
    const drag = dragRef.current;
    if (!drag) return;
    const deltaX = event.clientX - drag.start.x;
    const deltaY = event.clientY - drag.start.y;
    drag.hasMoved ||= Math.hypot(deltaX, deltaY) > TAP_TOLERANCE_PIXELS;
    if (!drag.hasMoved) return;

    if (drag.target === 'pin') {
      setDraggedPinPoint({ x: drag.startPinPoint.x + deltaX, y: drag.startPinPoint.y + deltaY });
      return;
    }
    const centerPoint = { x: size.width / 2 - deltaX, y: size.height / 2 - deltaY };
    setCamera({
      ...camera,
      center: createProjection(drag.startCamera, size).toCoordinates(centerPoint),
    });
  }

  function endDrag(event: PointerEvent) {
    const drag = dragRef.current;
    dragRef.current = null;
    if (!drag) return;

    if (drag.target === 'pin') {
      props.onPinMove?.(projection.toCoordinates(pinPoint));
      setDraggedPinPoint(null);
    } else if (drag.hasMoved) {
      props.onBoundsChange?.(projection.getBounds());
    } else {
      const { left, top } = event.currentTarget.getBoundingClientRect();
      props.onPinMove?.(
        projection.toCoordinates({ x: event.clientX - left, y: event.clientY - top }),
      );
      props.onPress?.();
    }
  }

  function zoomCamera(event: WheelEvent) {
    const spanMeters = camera.spanMeters * Math.exp(event.deltaY * ZOOM_PER_WHEEL_PIXEL);
    const zoomedCamera = {
      ...camera,
      spanMeters: Math.min(MAX_SPAN_METERS, Math.max(MIN_SPAN_METERS, spanMeters)),
    };
    setCamera(zoomedCamera);
    props.onBoundsChange?.(createProjection(zoomedCamera, size).getBounds());
  }

  const visibleMarkers = (props.priceMarkers ?? [])
    .map((marker) => ({ ...marker, point: projection.toPoint(marker.coordinates) }))
    .filter(
      ({ point }) => point.x > 0 && point.x < size.width && point.y > 0 && point.y < size.height,
    );

  return (
    <div
      onPointerMove={moveDrag}
      onPointerUp={endDrag}
      onWheel={zoomCamera}
      style={{
        ...size,
        touchAction: 'none',
        userSelect: 'none',
        pointerEvents: isInteractive ? 'auto' : 'none',
      }}
    >
      <div
        data-testid="map-surface"
        onPointerDown={(event) => startDrag(event, 'map')}
        style={{ ...size, position: 'absolute' }}
      >
        <MapStreets {...projection.toPoint(props.camera.center)} />
        {circle && (
          <div style={positionAt(projection.toPoint(circle.center))}>
            <View
              testID="map-circle"
              style={[styles.circle, { width: circleDiameter, height: circleDiameter }]}
            >
              {circle.label ? <CircleLabelView label={circle.label} /> : null}
            </View>
          </div>
        )}
        {campus && (
          <div style={positionAt(projection.toPoint(campus.coordinates))}>
            <CampusMarkerView label={campus.label} />
          </div>
        )}
      </div>
      {visibleMarkers.map((marker) => (
        <div
          key={marker.id}
          style={{ ...positionAt(marker.point), zIndex: PRICE_MARKER_Z_INDEXES[marker.variant] }}
        >
          <Touchable
            testID="map-price-marker"
            aria-label={marker.accessibilityLabel}
            onPress={() => props.onPriceMarkerPress?.(marker.id)}
          >
            <PriceMarkerView marker={marker} />
          </Touchable>
        </div>
      ))}
      {pin && (
        <div
          role="img"
          aria-label={pin.label}
          data-testid="map-pin"
          onPointerDown={(event) => startDrag(event, props.onPinMove ? 'pin' : 'map')}
          style={positionAt(pinPoint, '-100%')}
        >
          <PinMarkerView />
        </div>
      )}
    </div>
  );
}

/** A schematic stand-in for Google Maps. Marker positions and distances are to scale; streets are invented. */
export function PreviewMap(props: MapProps) {
  const [size, setSize] = useState<Size | null>(null);

  return (
    <View
      role="group"
      aria-label={props.accessibilityLabel}
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen that is covered by another reports an empty layout.
        if (layout.width > 0 && layout.height > 0)
          setSize({ width: layout.width, height: layout.height });
      }}
      style={[styles.container, props.style]}
    >
      <View style={StyleSheet.absoluteFill}>{size && <SizedMap {...props} size={size} />}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { backgroundColor: colors.gray100, overflow: 'hidden' },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: '50%',
    borderWidth: 2,
    borderColor: colors.lime700,
    backgroundColor: colors.mapCircleFill,
  },
});
