import type { GeoPoint } from '@tap-in/golf-rules';

import type {
  LocationPermission,
  LocationReading,
  LocationService,
} from '@/services/locationService';

const READING_INTERVAL_MS = 1_000;

export interface LocationSimulation {
  permission: LocationPermission;
  position: GeoPoint;
  accuracyMeters: number;
}

/** Reports `simulation` while one is set, and the real location otherwise. */
export class SimulatedLocation implements LocationService {
  private simulation: LocationSimulation | null = null;

  constructor(private readonly realLocation: LocationService) {}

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
    const { position, accuracyMeters } = this.simulation;
    return { position, accuracyMeters, timestamp: Date.now() };
  }

  async watchReadings(onReading: (reading: LocationReading) => void): Promise<() => void> {
    if (!this.simulation) return this.realLocation.watchReadings(onReading);

    onReading(await this.getCurrentReading());
    const timer = setInterval(() => this.getCurrentReading().then(onReading), READING_INTERVAL_MS);
    return () => clearInterval(timer);
  }
}
