import polyline from '@mapbox/polyline';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { useState } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { nativeCamera } from 'react-native-maps';
import { AppMap } from './AppMap';
import { GLIDE_MS } from './useGlide';

const MAKATI = { lat: 14.5547, lng: 121.0244 };
const CUBAO = { lat: 14.6195, lng: 121.0511 };
const STOPS = [
  { id: 'a', kind: 'pickup', ...MAKATI },
  { id: 'b', kind: 'dropoff', ...CUBAO },
];

const at = ({ lat, lng }) => ({ latitude: lat, longitude: lng });
const driverAt = (lat) => ({ id: 'd', kind: 'motorbike', lat, lng: 121.02 });
const map = () => screen.getByTestId('native-map');
const driverLatitude = () => screen.getByTestId('native-marker').props.coordinate.latitude;
const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

function open(element) {
  render(element);
  fireEvent(map(), 'layout', { nativeEvent: { layout: { width: 390, height: 844 } } });
  fireEvent(map(), 'mapReady');
}

function dragTo(point) {
  fireEvent(map(), 'panDrag');
  fireEvent(map(), 'regionChangeComplete', at(point));
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  jest.spyOn(AccessibilityInfo, 'isReduceMotionEnabled').mockResolvedValue(false);
  Constants.expoConfig.extra = { googleMaps: true };
});

test('fits both stops and a route that swings wide of them, above the sheet', () => {
  const wide = [14.58, 121.09];
  const line = polyline.encode([[MAKATI.lat, MAKATI.lng], wide, [CUBAO.lat, CUBAO.lng]]);
  const padding = { top: 40, bottom: 400 };
  const route = { polyline: line, dashed: false };
  open(<AppMap label="Trip" markers={STOPS} fit={STOPS} route={route} padding={padding} />);

  expect(nativeCamera.fitToCoordinates.mock.calls[0][0]).toEqual([
    at(MAKATI),
    at({ lat: CUBAO.lat, lng: 121.09 }),
  ]);
  expect(map().props.mapPadding).toMatchObject(padding);
  expect(screen.getByLabelText('Pickup')).toBeTruthy();
  expect(screen.getByLabelText('Drop-off')).toBeTruthy();
});

test('draws an estimate dashed and a road route solid', () => {
  const dashes = () => screen.getAllByTestId('native-line').at(-1).props.lineDashPattern;
  open(<AppMap label="Trip" route={{ polyline: '_p~iF~ps|U_ulLnnqC', dashed: true }} />);
  expect(dashes()).toHaveLength(2);
  screen.rerender(
    <AppMap label="Trip" route={{ polyline: '_p~iF~ps|U_ulLnnqC', dashed: false }} />,
  );
  expect(dashes()).toBeUndefined();
});

test('does not move again when the same view is asked for afresh', () => {
  open(<AppMap label="Trip" fit={[{ ...MAKATI }, { ...CUBAO }]} />);
  screen.rerender(<AppMap label="Trip" fit={[{ ...MAKATI }, { ...CUBAO }]} />);
  expect(nativeCamera.fitToCoordinates).toHaveBeenCalledTimes(1);
});

test('a driver glides to each new position, but jumps after a long silence', async () => {
  open(<AppMap label="Trip" markers={[driverAt(14.55)]} />);
  screen.rerender(<AppMap label="Trip" markers={[driverAt(14.551)]} />);
  await pass(GLIDE_MS / 2);
  expect(driverLatitude()).toBeGreaterThan(14.55);
  expect(driverLatitude()).toBeLessThan(14.551);
  await pass(GLIDE_MS);
  expect(driverLatitude()).toBe(14.551);

  screen.rerender(<AppMap label="Trip" markers={[driverAt(14.6)]} />);
  await pass(50);
  expect(driverLatitude()).toBe(14.6);
});

test('a moving driver does not pull the map from under its user, until they ask', () => {
  const tracking = (lat) => (
    <AppMap label="Trip" markers={[STOPS[1], driverAt(lat)]} fit={[CUBAO, driverAt(lat)]} />
  );
  open(tracking(14.55));
  dragTo(MAKATI);
  screen.rerender(tracking(14.551));
  expect(nativeCamera.fitToCoordinates).toHaveBeenCalledTimes(1);

  fireEvent.press(screen.getByLabelText('Centre the map again'));
  expect(nativeCamera.fitToCoordinates).toHaveBeenCalledTimes(2);
});

describe('a pin step', () => {
  let reported;
  let setCentre;

  function PinStep() {
    const [centre, set] = useState(MAKATI);
    setCentre = set;
    const report = (point) => {
      reported.push(point);
      set(point);
    };
    return <AppMap label="Pin" centre={centre} onCentreChange={report} />;
  }

  beforeEach(() => {
    reported = [];
    open(<PinStep />);
  });

  test("reports its user's moves, never its own or (0, 0)", () => {
    fireEvent(map(), 'regionChangeComplete', at({ lat: 14.55471, lng: 121.02441 }));
    dragTo({ lat: 0, lng: 0 });
    dragTo(CUBAO);
    expect(reported).toEqual([CUBAO]);
  });

  test('stays put when told the centre it reported, and moves when told another', () => {
    dragTo(CUBAO);
    expect(nativeCamera.animateToRegion).toHaveBeenCalledTimes(1);
    act(() => setCentre(MAKATI));
    expect(nativeCamera.animateToRegion).toHaveBeenCalledTimes(2);
    expect(nativeCamera.animateToRegion.mock.calls[1][0]).toMatchObject(at(MAKATI));
  });
});

test("with no Google key, only Android leaves the phone's map for our own", () => {
  Constants.expoConfig.extra = { googleMaps: false };
  render(<AppMap label="Trip" markers={STOPS} />);
  const android = Platform.OS === 'android';
  expect(screen.queryAllByTestId('native-map')).toHaveLength(android ? 0 : 1);
  expect(screen.queryAllByTestId('web-view-map').map(({ props }) => props.tilesUrl)).toEqual(
    android ? [expect.stringMatching(/^http.*\/api\/basemap\/\{z\}/)] : [],
  );
});
