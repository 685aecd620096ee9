import type { StyleProp, ViewStyle } from 'react-native';

import type { Coordinates } from '@/api/generated';
import type { Bounds } from '@/utils/geometry';

export type MapCamera = {
  center: Coordinates;
  /** The distance that the map's shorter side covers. */
  spanMeters: number;
  /** A new value returns the map to an otherwise unchanged camera. */
  revision?: number;
};

export type MapPriceMarker = {
  id: string;
  coordinates: Coordinates;
  label: string;
  /** The count of a marker that stands for several listings. */
  badge?: string;
  accessibilityLabel: string;
  /** A dot replaces a label that would overlap another. */
  variant: 'dot' | 'label' | 'selected';
};

type MapLabel = { coordinates: Coordinates; label: string };

export type MapProps = {
  accessibilityLabel: string;
  /** The map moves when these values change, and otherwise stays where the user left it. */
  camera: MapCamera;
  /** Defaults to true. A map inside scrolling content should not capture gestures. */
  isInteractive?: boolean;
  circle?: { center: Coordinates; radiusMeters: number; label?: string };
  priceMarkers?: readonly MapPriceMarker[];
  onPriceMarkerPress?: (id: string) => void;
  campus?: MapLabel;
  pin?: MapLabel;
  /** Lets the user move the pin by dragging it or by tapping the map. */
  onPinMove?: (coordinates: Coordinates) => void;
  /** Called with the visible area after the user pans or zooms. */
  onBoundsChange?: (bounds: Bounds) => void;
  onPress?: () => void;
  /** The height of content that covers the bottom edge, which the attribution must clear. */
  bottomInset?: number;
  style?: StyleProp<ViewStyle>;
};
