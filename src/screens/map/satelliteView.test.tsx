import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { calculateBearing, type GeoPoint } from '@tap-in/golf-rules';
import { buildShot } from '@tap-in/golf-rules/test';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import MapView, { Marker, Polygon } from 'react-native-maps';

import { GoogleSatelliteMap } from '@/components/map/satellite/GoogleSatelliteMap';
import type { Services } from '@/services/services';
import { buildHeronCreekRound, TORREY_PINES_NORTH_ID } from '@test/courses';
import { moveSouth, readFirstHole, renderMapScreen } from '@test/maps';
import { installFakeClock, pressButton } from '@test/scoring';

// Only the native side is replaced, so the library's own components run for each platform.
jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));
jest.mock('react-native-maps', () => {
  jest.requireActual('react-native').UIManager.hasViewManagerConfig = (name: string) =>
    name.includes('Google');
  return jest.requireActual('react-native-maps');
});
const setCamera = jest.spyOn(MapView.prototype, 'setCamera').mockImplementation();

const SATELLITE_LABEL = 'Satellite view of the hole';

installFakeClock();

function convertToLatLng({ lat, lng }: GeoPoint) {
  return { latitude: lat, longitude: lng };
}

async function renderHoleMap(SatelliteMap: Services['SatelliteMap'] = GoogleSatelliteMap) {
  const hole = await readFirstHole();
  const position = moveSouth(hole.greenCenter, 100);
  const round = buildHeronCreekRound({
    status: 'active',
    scores: [{ shots: [buildShot(hole.tee)] }],
  });
  await renderMapScreen({
    round,
    route: { name: 'HoleMap', params: { roundId: round.id } },
    location: { position },
    SatelliteMap,
  });
  return { ...hole, position };
}

function finishLoadingMap() {
  fireEvent(screen.getByLabelText(SATELLITE_LABEL), 'mapReady');
}

async function openSatelliteView() {
  await pressButton('Show satellite view');
  finishLoadingMap();
}

function tapSatelliteView(position: GeoPoint, action = 'press') {
  fireEvent(screen.getByLabelText(SATELLITE_LABEL), 'press', {
    nativeEvent: { action, coordinate: convertToLatLng(position) },
  });
}

describe('the satellite view', () => {
  it('shows Google imagery turned from tee to green, at the scale of one hole', async () => {
    const { tee, geometry } = await renderHoleMap();

    await openSatelliteView();

    const { provider, mapType, initialCamera } = screen.UNSAFE_getByType(MapView).props;
    expect({ provider, mapType }).toEqual({ provider: 'google', mapType: 'satellite' });
    expect(initialCamera.heading).toBeCloseTo(calculateBearing(tee, geometry.line.at(-1)!));
    expect(Math.floor(initialCamera.zoom)).toBe(17);
  });

  it('draws the outline, the shots and the golfer', async () => {
    const { tee, position, geometry } = await renderHoleMap();

    await openSatelliteView();

    const outlines = screen.UNSAFE_getAllByType(Polygon).map(({ props }) => props.coordinates);
    const markers = screen.UNSAFE_getAllByType(Marker).map(({ props }) => props.coordinate);
    expect(outlines).toContainEqual(geometry.green![0]!.map(convertToLatLng));
    expect(markers).toEqual(expect.arrayContaining([tee, position].map(convertToLatLng)));
  });

  it('measures to a tapped point and from it to the green', async () => {
    const { greenCenter } = await renderHoleMap();
    await openSatelliteView();

    tapSatelliteView(moveSouth(greenCenter, 37));

    expect(screen.getByText('63')).toBeOnTheScreen();
    expect(screen.getByText('37')).toBeOnTheScreen();
  });

  it('sets no target for a press on a marker', async () => {
    const { tee } = await renderHoleMap();
    await openSatelliteView();

    tapSatelliteView(tee, 'marker-press');

    expect(screen.queryByRole('button', { name: 'Clear the tapped point' })).toBeNull();
  });

  it('turns to the next hole', async () => {
    await renderHoleMap();
    await openSatelliteView();
    const [firstCamera] = setCamera.mock.lastCall!;

    await pressButton('Next hole');

    expect(setCamera.mock.lastCall![0].heading).not.toBeCloseTo(firstCamera.heading!);
  });

  it('gives way to the drawn map and keeps the distances when the signal is lost', async () => {
    await renderHoleMap();
    await openSatelliteView();

    const [reportNetwork] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;
    await act(async () => reportNetwork({ isConnected: false } as NetInfoState));

    expect(screen.queryByLabelText(SATELLITE_LABEL)).toBeNull();
    expect(screen.getByRole('img', { name: /^Hole map/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /center 100,/ })).toBeOnTheScreen();
  });

  it('keeps the drawn map and says so in a build without an API key', async () => {
    await renderHoleMap(null);

    await pressButton('Show satellite view');

    expect(screen.getByText('Satellite view isn’t available on this device.')).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: /^Hole map/ })).toBeOnTheScreen();
  });

  it('sets the green of an unmapped hole by a tap', async () => {
    const center = { lat: 32.905, lng: -117.246 };
    const { user } = await renderMapScreen({
      route: { name: 'GreenPosition', params: { courseId: TORREY_PINES_NORTH_ID, holeNumber: 3 } },
      SatelliteMap: GoogleSatelliteMap,
    });
    finishLoadingMap();

    tapSatelliteView(center);
    await pressButton('Save this spot');

    await waitFor(() =>
      expect(user.courseEdits.listItems()).toMatchObject([
        { change: { kind: 'green', holeNumber: 3, center } },
      ]),
    );
  });
});
