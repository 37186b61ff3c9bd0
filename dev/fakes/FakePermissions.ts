import { createEmitter } from '../../domain/emitter';
import type {
  LocationPermission,
  PermissionStatus,
  SystemPermissions,
} from '../../domain/permissions';
import type { PermissionName, PermissionState } from '../../services/permissionService';

export const ALL_GRANTED: PermissionState = {
  music: 'granted',
  location: 'granted',
  motion: 'granted',
};

export class FakePermissions implements SystemPermissions {
  statuses: PermissionState = {
    music: 'undetermined',
    location: 'undetermined',
    motion: 'undetermined',
  };
  /** What the runner answers to each system prompt. */
  answers = ALL_GRANTED;
  readonly requestedNames: PermissionName[] = [];
  readonly openedSettingsPages: ('app' | 'location')[] = [];
  private readonly foregroundEvents = createEmitter();
  readonly onForeground = this.foregroundEvents.subscribe;

  getLocationPermission = (): Promise<LocationPermission> => this.getStatus('location');
  requestLocationPermission = (): Promise<LocationPermission> => this.requestStatus('location');
  getMotionPermission = (): Promise<PermissionStatus> => this.getStatus('motion');
  requestMotionPermission = (): Promise<PermissionStatus> => this.requestStatus('motion');

  openSystemSettings(): Promise<void> {
    this.openedSettingsPages.push('app');
    return Promise.resolve();
  }

  openLocationSettings(): Promise<void> {
    this.openedSettingsPages.push('location');
    return Promise.resolve();
  }

  getStatus<Name extends PermissionName>(name: Name): Promise<PermissionState[Name]> {
    return Promise.resolve(this.statuses[name]);
  }

  requestStatus<Name extends PermissionName>(name: Name): Promise<PermissionState[Name]> {
    this.requestedNames.push(name);
    if (this.statuses[name] === 'undetermined') {
      this.statuses = { ...this.statuses, [name]: this.answers[name] };
    }
    return this.getStatus(name);
  }

  /** Simulates a visit to the system settings, and the return to the app. */
  changeStatuses(changes: Partial<PermissionState>): void {
    this.statuses = { ...this.statuses, ...changes };
    this.foregroundEvents.emit();
  }
}
