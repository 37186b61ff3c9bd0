import type { Subscribe } from './emitter';

/** `undetermined` means that the permission has not been requested yet. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export type MusicPermission = PermissionStatus | 'no subscription';

export type LocationPermission = PermissionStatus | 'approximate' | 'services off';

export interface SystemPermissions {
  getLocationPermission: () => Promise<LocationPermission>;
  requestLocationPermission: () => Promise<LocationPermission>;
  getMotionPermission: () => Promise<PermissionStatus>;
  requestMotionPermission: () => Promise<PermissionStatus>;
  /** Opens the app's own page. */
  openSystemSettings: () => Promise<void>;
  /** Opens the page with the switch for location services, where the platform allows it. */
  openLocationSettings: () => Promise<void>;
  /** Emits when the app returns to the foreground. */
  onForeground: Subscribe;
}
