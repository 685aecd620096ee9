import { act, fireEvent, render, screen } from '@testing-library/react-native';

import type { MapProps } from '@/adapters/map';
import { NativeMap } from '@/adapters/native/map';

const mockAnimateToRegion = jest.fn();

jest.mock('react-native-maps', () => {
  const { View } = jest.requireActual('react-native');
  const { useImperativeHandle } = jest.requireActual('react');
  function MapView({ ref, ...props }: { ref: unknown }) {
    useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
    return <View {...props} />;
  }
  return {
    __esModule: true,
    default: MapView,
    Circle: View,
    Marker: View,
    PROVIDER_GOOGLE: 'google',
  };
});

const CENTER = { lat: -34, lng: 151 };
const REGION = { latitude: -34, longitude: 151, latitudeDelta: 1, longitudeDelta: 2 };

function renderMap(props: Partial<MapProps>) {
  render(
    <NativeMap accessibilityLabel="Map" camera={{ center: CENTER, spanMeters: 1000 }} {...props} />,
  );
  return screen.getByLabelText('Map');
}

test('a gesture reports the visible bounds', () => {
  const onBoundsChange = jest.fn();

  fireEvent(renderMap({ onBoundsChange }), 'regionChangeComplete', REGION, { isGesture: true });

  expect(onBoundsChange).toHaveBeenCalledWith({ south: -34.5, west: 150, north: -33.5, east: 152 });
});

test('a camera animation reports no bounds', () => {
  const onBoundsChange = jest.fn();

  fireEvent(renderMap({ onBoundsChange }), 'regionChangeComplete', REGION, { isGesture: false });

  expect(onBoundsChange).not.toHaveBeenCalled();
});

test('a dragged pin reports its coordinates', () => {
  const onPinMove = jest.fn();
  renderMap({ pin: { coordinates: CENTER, label: 'Pin' }, onPinMove });

  fireEvent(screen.getByLabelText('Pin'), 'dragEnd', {
    nativeEvent: { coordinate: { latitude: -33, longitude: 150 } },
  });

  expect(onPinMove).toHaveBeenCalledWith({ lat: -33, lng: 150 });
});

test('a marker press is not a map press', () => {
  const onPress = jest.fn();

  fireEvent.press(renderMap({ onPress }), { nativeEvent: { action: 'marker-press' } });

  expect(onPress).not.toHaveBeenCalled();
});

test('the camera is applied when the map becomes ready', () => {
  fireEvent(renderMap({}), 'mapReady');

  expect(mockAnimateToRegion).toHaveBeenCalledTimes(1);
});

test('a drawn marker is no longer redrawn', () => {
  jest.useFakeTimers();
  fireEvent(renderMap({ pin: { coordinates: CENTER, label: 'Pin' } }), 'mapReady');

  act(() => jest.runOnlyPendingTimers());

  expect(screen.getByLabelText('Pin')).toHaveProp('tracksViewChanges', false);
});
