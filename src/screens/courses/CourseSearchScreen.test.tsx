import { screen, userEvent, within } from '@testing-library/react-native';

import { buildHeronCreekRound } from '@test/courses';
import { createTestServices } from '@test/createTestServices';
import { getCurrentRouteName, renderApp } from '@test/renderApp';
import { disconnectNetwork } from '@test/server/mockServer';

const route = { name: 'CourseSearch' } as const;

describe('CourseSearchScreen', () => {
  it('finds a course offline, with its town, hole count and badge', async () => {
    disconnectNetwork();
    await renderApp({ route });

    await userEvent.paste(screen.getByLabelText('Search courses or towns'), 'black bethpage');

    const row = within(await screen.findByRole('button', { name: /Bethpage State Park/ }));
    expect(row.getByText('Farmingdale, NY · 18 holes')).toBeOnTheScreen();
    expect(row.getByLabelText('Verified')).toBeOnTheScreen();
  });

  it('lists the nearest course first when location is allowed', async () => {
    const services = createTestServices();
    services.locationService.setSimulation({
      permission: 'granted',
      position: { lat: 39.05, lng: -123.69 },
      accuracyMeters: 10,
    });

    await renderApp({ services, route });

    const [firstRow] = await screen.findAllByRole('button', { name: /18 holes/ });
    expect(firstRow).toHaveTextContent(/Heron Creek.*1\.0 mi/);
  });

  it('lists the courses played when location is denied', async () => {
    await renderApp({ rounds: [buildHeronCreekRound({ gross: 90 })], route });

    expect(await screen.findByRole('button', { name: /Heron Creek/ })).toBeOnTheScreen();
  });

  it('adds a missing course under the name that was searched for', async () => {
    await renderApp({ route });
    await userEvent.paste(screen.getByLabelText('Search courses or towns'), 'Elko Meadows');
    await screen.findByText('No courses found');

    await userEvent.press(screen.getByRole('button', { name: 'Add a missing course' }));
    await userEvent.press(await screen.findByRole('button', { name: 'Add course' }));

    expect(await screen.findByRole('heading', { name: 'Elko Meadows' })).toBeOnTheScreen();
    expect(getCurrentRouteName()).toBe('CourseDetail');
  });
});
