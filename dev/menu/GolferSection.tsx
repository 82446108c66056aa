import { StackActions } from '@react-navigation/native';
import {
  calculatePathMeters,
  findPointAlongPath,
  getPathEnds,
  METERS_PER_YARD,
} from '@tap-in/golf-rules';
import { useEffect, useState, type ReactElement } from 'react';

import { ListRow, Notice, RowGroup, SectionHeader, SegmentedControl } from '@/components/common';
import { navigationRef } from '@/navigation/NavigationRoot';

import { findActiveHoleLine, type HoleLine } from './findActiveHoleLine';
import type { DevServices } from '../services/createDevServices';
import type { LocationSimulation } from '../services/SimulatedLocation';

const APPROACH_YARDS = 150;
const PEBBLE_BEACH = { lat: 36.5688, lng: -121.9497 };

const SIGNALS = {
  good: { permission: 'granted', accuracyMeters: 4 },
  weak: { permission: 'granted', accuracyMeters: 45 },
  denied: { permission: 'denied', accuracyMeters: 4 },
} as const;

type Signal = keyof typeof SIGNALS | 'real';

const SIGNAL_CHOICES: { value: Signal; label: string }[] = [
  { value: 'real', label: 'Real' },
  { value: 'good', label: 'Good' },
  { value: 'weak', label: 'Weak' },
  { value: 'denied', label: 'Denied' },
];

function getSignal(simulation: LocationSimulation | null): Signal {
  if (!simulation) return 'real';
  if (simulation.permission === 'denied') return 'denied';
  return simulation.accuracyMeters === SIGNALS.weak.accuracyMeters ? 'weak' : 'good';
}

/** A screen reads the permission when it mounts, and a simulated change sends no system event. */
function remountTopScreen(): void {
  const route = navigationRef.getRootState()?.routes.at(-1);
  if (route) navigationRef.dispatch(StackActions.replace(route.name, route.params));
}

interface GolferSectionProps {
  services: DevServices;
  onClose: () => void;
}

export function GolferSection({ services, onClose }: GolferSectionProps): ReactElement {
  const { locationService } = services;
  const [hole, setHole] = useState<HoleLine | null>();
  const simulation = locationService.getSimulation();
  const signal = getSignal(simulation);

  useEffect(() => {
    void findActiveHoleLine(services).then(setHole);
  }, [services]);

  async function applySimulation(nextSimulation: LocationSimulation | null): Promise<void> {
    const previousPermission = await locationService.getPermission();
    locationService.setSimulation(nextSimulation);
    onClose();
    if ((await locationService.getPermission()) !== previousPermission) remountTopScreen();
  }

  function changeSignal(nextSignal: Signal): void {
    void applySimulation(
      nextSignal === 'real'
        ? null
        : { position: hole?.line[0] ?? PEBBLE_BEACH, ...simulation, ...SIGNALS[nextSignal] },
    );
  }

  function moveGolfer(movement: Pick<LocationSimulation, 'position' | 'walk'>): void {
    void applySimulation({ ...SIGNALS[signal === 'weak' ? 'weak' : 'good'], ...movement });
  }

  function renderMovements({ holeNumber, line }: HoleLine): ReactElement {
    const [tee, green] = getPathEnds(line);
    const approachMeters = Math.max(
      0,
      calculatePathMeters(line) - APPROACH_YARDS * METERS_PER_YARD,
    );
    return (
      <RowGroup>
        <ListRow
          title={`Walk hole ${holeNumber}`}
          subtitle="From tee to green, at the speed of a cart"
          onPress={() => moveGolfer({ position: tee, walk: { path: line, startedAt: Date.now() } })}
        />
        <ListRow title="Stand on the tee" onPress={() => moveGolfer({ position: tee })} />
        <ListRow
          title={`Stand ${APPROACH_YARDS} yards out`}
          onPress={() => moveGolfer({ position: findPointAlongPath(line, approachMeters) })}
        />
        <ListRow title="Stand on the green" onPress={() => moveGolfer({ position: green })} />
      </RowGroup>
    );
  }

  return (
    <>
      <SectionHeader title="Simulated golfer" />
      <SegmentedControl
        label="GPS signal"
        choices={SIGNAL_CHOICES}
        value={signal}
        onChange={changeSignal}
      />
      {hole && renderMovements(hole)}
      {hole === null && (
        <Notice
          icon="walk"
          tone="neutral"
          message="Start a round on a mapped course to walk its holes."
        />
      )}
    </>
  );
}
