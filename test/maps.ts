import type { GeoPoint, Round } from '@tap-in/golf-rules';
import { fireEvent, screen } from '@testing-library/react-native';

import { LOCATION_INTERVAL_MS } from '@/services/locationService';
import type { Services } from '@/services/services';

import { HERON_CREEK_ID } from './courses';
import { createTestServices } from './createTestServices';
import { renderApp } from './renderApp';
import { advanceClock } from './scoring';
import { createTestUser, type TestUser } from './server/users';
import type { LocationSimulation } from '../dev/services/SimulatedLocation';
import { openCatalogFile } from '../packages/course-catalog/node/openCatalogFile';

const YARDS_PER_LATITUDE_DEGREE = 121_604.42;

/** Hole 1 of the sample course. */
export async function readFirstHole() {
  const catalog = openCatalogFile('output/test-catalog/catalog.db');
  const course = await catalog.getCourse(HERON_CREEK_ID);
  const geometry = (await catalog.getCourseGeometry(HERON_CREEK_ID))!.holes[0]!;
  catalog.close();
  return { geometry, tee: geometry.line[0]!, greenCenter: course!.holes[0]!.greenCenter! };
}

export function moveSouth({ lat, lng }: GeoPoint, yards: number): GeoPoint {
  return { lat: lat - yards / YARDS_PER_LATITUDE_DEGREE, lng };
}

/** Long enough for a simulated reading to pass the throttle. */
export function waitForReading() {
  return advanceClock(2 * LOCATION_INTERVAL_MS);
}

/** Gives the full-screen map the size that a layout engine would. */
export async function layOutMap() {
  const layout = { x: 0, y: 0, width: 390, height: 700 };
  fireEvent(await screen.findByTestId('map-frame'), 'layout', { nativeEvent: { layout } });
  await waitForReading();
}

type Location = Partial<LocationSimulation> & { position: GeoPoint };

interface MapScreenOptions extends Pick<NonNullable<Parameters<typeof renderApp>[0]>, 'route'> {
  user?: TestUser;
  round?: Round;
  /** Without it, location permission is denied. */
  location?: Location;
  SatelliteMap?: Services['SatelliteMap'];
}

/** Opens `route` on a phone with simulated GPS. Needs `installFakeClock`. */
export async function renderMapScreen({
  route,
  user = createTestUser(),
  round,
  location,
  SatelliteMap = null,
}: MapScreenOptions) {
  const services = { ...createTestServices(), SatelliteMap };
  const { locationService } = services;
  const setLocation = (nextLocation: Location) =>
    locationService.setSimulation({ permission: 'granted', accuracyMeters: 4, ...nextLocation });

  if (location) setLocation(location);
  await renderApp({ user, rounds: round ? [round] : [], route, services });
  await (route?.name === 'HolePlay' ? waitForReading() : layOutMap());

  return {
    user,
    locationService,
    async moveGolfer(position: GeoPoint) {
      setLocation({ position });
      await waitForReading();
    },
  };
}
