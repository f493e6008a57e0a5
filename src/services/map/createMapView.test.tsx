import Mapbox from '@rnmapbox/maps';
import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { Text } from 'react-native';
import { createMapView } from './createMapView';

jest.mock('@rnmapbox/maps', () => ({
  setAccessToken: jest.fn(async token => token),
  setTelemetryEnabled: jest.fn(),
  MapView: 'MapView',
  Camera: 'Camera',
  MarkerView: 'MarkerView',
  PointAnnotation: 'PointAnnotation',
}));

const cluj = { id: 'cluj', label: 'Dr. Pop', lat: 46.77, lon: 23.6 };
const brasov = { id: 'brasov', label: 'Dr. Ene', lat: 45.65, lon: 25.6 };
const placeholder = <Text>No map</Text>;
const MapView = createMapView('pk.token');
const native = type => screen.UNSAFE_queryByType(type);

test('without a token, the placeholder stands in for the map', () => {
  const MapWithoutToken = createMapView('');
  render(<MapWithoutToken placeholder={placeholder} />);
  expect(screen.getByText('No map')).toBeOnTheScreen();
  expect(native('MapView')).toBeNull();
});

test('telemetry is turned off', async () => {
  await waitFor(() =>
    expect(Mapbox.setTelemetryEnabled).toHaveBeenCalledWith(false),
  );
});

test('a map that fails to load gives way to the placeholder', () => {
  render(<MapView placeholder={placeholder} />);
  fireEvent(native('MapView'), 'mapLoadingError');
  expect(screen.getByText('No map')).toBeOnTheScreen();
});

test('a drawn map stays when a later tile fails', () => {
  render(<MapView placeholder={placeholder} />);
  fireEvent(native('MapView'), 'didFinishLoadingMap');
  fireEvent(native('MapView'), 'mapLoadingError');
  expect(native('MapView')).toBeOnTheScreen();
});

test('tapping a pin gives its id', () => {
  const onPinPress = jest.fn();
  render(<MapView pins={[cluj, brasov]} onPinPress={onPinPress} />);
  fireEvent.press(screen.getByRole('button', { name: 'Dr. Ene' }));
  expect(onPinPress).toHaveBeenCalledWith('brasov');
});

test('the map frames the pins and the user', () => {
  render(<MapView pins={[cluj]} userPosition={brasov} />);
  expect(native('Camera').props.bounds).toEqual({
    ne: [expect.closeTo(25.6), expect.closeTo(46.77)],
    sw: [expect.closeTo(23.6), expect.closeTo(45.65)],
  });
});

test('selecting a pin does not move the camera', () => {
  render(<MapView pins={[cluj, brasov]} />);
  const { bounds } = native('Camera').props;
  screen.rerender(<MapView pins={[cluj, brasov]} selectedPinId="cluj" />);
  expect(native('Camera').props.bounds).toBe(bounds);
});

test('a mini map neither pans nor zooms', () => {
  render(<MapView pins={[cluj]} mini />);
  expect(native('MapView').props).toMatchObject({
    scrollEnabled: false,
    zoomEnabled: false,
  });
});

test('a dropped pin reports where it landed', () => {
  const onMove = jest.fn();
  render(<MapView draggablePin={{ ...cluj, onMove }} />);
  fireEvent(native('PointAnnotation'), 'dragEnd', {
    geometry: { coordinates: [23.61, 46.78] },
  });
  expect(onMove).toHaveBeenCalledWith({ lat: 46.78, lon: 23.61 });
});
