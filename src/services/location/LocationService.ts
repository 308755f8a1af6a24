import type { Coordinates, LocationFailure } from '@/domain/location/types';

export type LocationResult = { coordinates: Coordinates } | { failure: LocationFailure };

/** The position methods report every error as a failure, and never reject. */
export interface LocationService {
  /** Asks for permission if the system still allows that. */
  requestPosition(): Promise<LocationResult>;
  /** Never shows a dialog. */
  getPositionSilently(): Promise<LocationResult>;
  /** Opens the system settings in which the user can resolve `failure`. */
  openSettings(failure: LocationFailure): Promise<void>;
}
