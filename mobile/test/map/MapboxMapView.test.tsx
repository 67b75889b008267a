import Mapbox from '@rnmapbox/maps';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { MapCamera, MapMarker, MapViewProps } from '../../src/platform';
import { createMapboxMapView } from '../../src/platform/native/createMapboxMapView';
import { usePreferencesStore } from '../../src/stores/preferencesStore';
import { COLORS } from '../../src/theme/colors';
import { setCamera } from './fakeMapbox';

jest.mock('@rnmapbox/maps', () => jest.requireActual('./fakeMapbox'));
jest.mock('react-native-reanimated', () => ({ useReducedMotion: jest.fn() }));

const MARKET = { lat: -17.74, lng: 168.31 };
const AIRPORT = { lat: -17.7, lng: 168.32 };
const CAMERA: MapCamera = { kind: 'center', center: MARKET, zoom: 15 };
const LAYOUT = { nativeEvent: { layout: { width: 390, height: 844 } } };
const TAXI: MapMarker = {
  id: 'taxi',
  kind: 'taxi',
  position: MARKET,
  heading: 350,
  isStale: false,
};

const getProps = (testId: string) => screen.getByTestId(testId).props;
const advanceTime = (durationMs: number) => act(() => jest.advanceTimersByTime(durationMs));

async function renderMap(initialProps: Partial<MapViewProps> = {}, { isReady = true } = {}) {
  const MapView = createMapboxMapView('pk.token');
  const createElement = (props = {}) => (
    <MapView camera={CAMERA} accessibilityLabel="Map" {...initialProps} {...props} />
  );
  await render(createElement());
  await fireEvent(screen.getByTestId('map'), 'layout', LAYOUT);
  if (isReady) await fireEvent(screen.getByTestId('MapView'), 'layout', LAYOUT);
  return (props: Partial<MapViewProps>) => screen.rerender(createElement(props));
}

function emitCameraChange({ lng, lat }, isGestureActive: boolean) {
  return fireEvent(screen.getByTestId('MapView'), 'cameraChanged', {
    properties: { center: [lng, lat] },
    gestures: { isGestureActive },
  });
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.mocked(useReducedMotion).mockReturnValue(false);
});

it('sets the access token and disables telemetry', async () => {
  await renderMap();
  expect(Mapbox.setAccessToken).toHaveBeenCalledWith('pk.token');
  expect(Mapbox.setTelemetryEnabled).toHaveBeenCalledWith(false);
});

it.each(['light', 'dark'] as const)('draws the map and route in the %s theme', async (theme) => {
  await renderMap({ route: [MARKET, AIRPORT] });
  await act(() => usePreferencesStore.setState({ theme }));
  for (const color of Object.values(COLORS[theme].map)) {
    expect(getProps('MapView').styleJSON).toContain(color);
  }
  expect(getProps('route-line').style.lineColor).toBe(COLORS[theme].accent);
  expect(getProps('ShapeSource').shape.features[0].geometry.coordinates).toEqual([
    [168.31, -17.74],
    [168.32, -17.7],
  ]);
});

describe('camera', () => {
  it('fits points between the cards and the sheet, with the attribution above it', async () => {
    await renderMap({
      camera: { kind: 'fit', points: [MARKET, AIRPORT] },
      padding: { top: 64, bottom: 300 },
    });
    const { centerCoordinate, zoomLevel, padding } = getProps('Camera').defaultSettings;
    const projectLat = (lat: number) =>
      (Math.asinh(Math.tan((lat * Math.PI) / 180)) * 256 * 2 ** zoomLevel) / Math.PI;
    expect(projectLat(AIRPORT.lat) - projectLat(MARKET.lat)).toBeCloseTo(400);
    expect(centerCoordinate).toEqual([expect.closeTo(168.315, 6), expect.closeTo(-17.72, 6)]);
    expect(padding).toMatchObject({ paddingTop: 64, paddingBottom: 300 });
    expect(getProps('MapView')).toMatchObject({
      logoPosition: { bottom: 308 },
      attributionPosition: { bottom: 308 },
    });
  });

  it('fits a single point at street level', async () => {
    await renderMap({ camera: { kind: 'fit', points: [MARKET] } });
    expect(getProps('Camera').defaultSettings.zoomLevel).toBe(16);
  });

  it('applies a camera that changed before the map was ready', async () => {
    const updateProps = await renderMap({}, { isReady: false });
    await updateProps({ camera: { ...CAMERA, center: AIRPORT } });
    await fireEvent(screen.getByTestId('MapView'), 'layout', LAYOUT);
    expect(setCamera.mock.calls).toMatchObject([[{ centerCoordinate: [168.32, -17.7] }]]);
  });

  it('leaves a panned map where it is until the camera changes identity', async () => {
    const updateProps = await renderMap();
    await emitCameraChange(AIRPORT, true);
    await updateProps({ markers: [TAXI], padding: { top: 0, bottom: 0 } });
    expect(setCamera).not.toHaveBeenCalled();
    await updateProps({ padding: { top: 0, bottom: 200 } });
    expect(setCamera.mock.lastCall[0]).not.toHaveProperty('centerCoordinate');
    await updateProps({ camera: { ...CAMERA } });
    expect(setCamera.mock.lastCall[0].centerCoordinate).toEqual([168.31, -17.74]);
  });

  it('reports the centre once, where the fling after a gesture ends', async () => {
    const onCenterChange = jest.fn();
    await renderMap({ onCenterChange });
    await emitCameraChange(MARKET, true);
    await emitCameraChange(AIRPORT, false);
    await advanceTime(1000);
    expect(onCenterChange.mock.calls).toEqual([[AIRPORT]]);
  });

  it('does not report the movement that a new camera causes', async () => {
    const onCenterChange = jest.fn();
    const updateProps = await renderMap({ onCenterChange });
    await emitCameraChange(MARKET, true);
    await updateProps({ camera: { ...CAMERA, center: AIRPORT } });
    await emitCameraChange(AIRPORT, false);
    await advanceTime(1000);
    expect(onCenterChange).not.toHaveBeenCalled();
  });
});

describe('vehicle marker', () => {
  const markers = [{ ...TAXI, position: AIRPORT, heading: 30 }];

  it('glides over the interval between positions and takes the shorter turn', async () => {
    const updateProps = await renderMap({ markers: [TAXI] });
    await advanceTime(2000);
    await updateProps({ markers });
    await advanceTime(1000);
    expect(getProps('MarkerView').coordinate[1]).toBeCloseTo(-17.72, 6);
    expect(screen.getByTestId('vehicle-heading')).toHaveStyle({ transform: [{ rotate: '10deg' }] });
    await advanceTime(1000);
    expect(getProps('MarkerView').coordinate).toEqual([168.32, -17.7]);
  });

  it('jumps, as does the camera, when motion is reduced', async () => {
    jest.mocked(useReducedMotion).mockReturnValue(true);
    const updateProps = await renderMap({ markers: [TAXI] });
    await updateProps({ markers, camera: { ...CAMERA } });
    expect(getProps('MarkerView').coordinate).toEqual([168.32, -17.7]);
    expect(setCamera.mock.lastCall[0].animationMode).toBe('none');
  });

  it('shows no heading for a stale position', async () => {
    await renderMap({ markers: [{ ...TAXI, isStale: true }] });
    expect(screen.getByTestId('map-marker-taxi')).toBeOnTheScreen();
    expect(screen.queryByTestId('vehicle-heading')).toBeNull();
  });
});
