import type { Coordinates, LocationFailure } from '@/domain/location/types';
import type { LocationResult, LocationService } from '@/services/location/LocationService';

/** Reports `failure` if it is set, and otherwise `coordinates`, which start in Berlin. */
export class FakeLocationService implements LocationService {
  coordinates: Coordinates = { lat: 52.52, lng: 13.405 };
  failure: LocationFailure | null = null;
  permissionRequestCount = 0;
  openedSettingsCount = 0;

  async requestPosition(): Promise<LocationResult> {
    this.permissionRequestCount++;
    return this.getPositionSilently();
  }

  async getPositionSilently(): Promise<LocationResult> {
    return this.failure ? { failure: this.failure } : { coordinates: this.coordinates };
  }

  async openSettings(): Promise<void> {
    this.openedSettingsCount++;
  }
}
