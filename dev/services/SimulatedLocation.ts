import { findPointAlongPath, type GeoPoint, type Timestamp } from '@tap-in/golf-rules';

import type {
  LocationPermission,
  LocationReading,
  LocationService,
} from '@/services/locationService';

const READING_INTERVAL_MS = 1_000;
const WALK_METERS_PER_MS = 0.006;

export interface LocationSimulation {
  permission: LocationPermission;
  position: GeoPoint;
  accuracyMeters: number;
  /** Replaces `position` with a point that moves along `path` and stops at its end. */
  walk?: { path: GeoPoint[]; startedAt: Timestamp };
}

/** Reports `simulation` while one is set, and the real location otherwise. */
export class SimulatedLocation implements LocationService {
  private simulation: LocationSimulation | null = null;

  constructor(private readonly realLocation: LocationService) {}

  getSimulation(): LocationSimulation | null {
    return this.simulation;
  }

  setSimulation(simulation: LocationSimulation | null): void {
    this.simulation = simulation;
  }

  async getPermission(): Promise<LocationPermission> {
    return this.simulation?.permission ?? this.realLocation.getPermission();
  }

  async requestPermission(): Promise<LocationPermission> {
    if (!this.simulation) return this.realLocation.requestPermission();
    if (this.simulation.permission === 'undetermined') this.simulation.permission = 'granted';
    return this.simulation.permission;
  }

  openSettings(): Promise<void> {
    return this.realLocation.openSettings();
  }

  async getCurrentReading(): Promise<LocationReading> {
    if (!this.simulation) return this.realLocation.getCurrentReading();
    const { position, accuracyMeters, walk } = this.simulation;
    const timestamp = Date.now();
    const walkPosition =
      walk && findPointAlongPath(walk.path, (timestamp - walk.startedAt) * WALK_METERS_PER_MS);
    return { position: walkPosition ?? position, accuracyMeters, timestamp };
  }

  /** Follows `setSimulation` while it runs, so that the dev menu takes effect on an open screen. */
  watchReadings(onReading: (reading: LocationReading) => void): () => void {
    let stopRealWatch: (() => void) | undefined;
    const reportReading = (): void => {
      if (this.simulation?.permission === 'granted') void this.getCurrentReading().then(onReading);
      if (this.simulation) return;
      stopRealWatch ??= this.realLocation.watchReadings((reading) => {
        if (!this.simulation) onReading(reading);
      });
    };

    reportReading();
    const timer = setInterval(reportReading, READING_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      stopRealWatch?.();
    };
  }
}
