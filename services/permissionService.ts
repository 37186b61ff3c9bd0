import type { Adapters } from '../domain/adapters';
import { createObservable, type Observable } from '../domain/observable';
import type { LocationPermission, MusicPermission, PermissionStatus } from '../domain/permissions';

export interface PermissionState {
  music: MusicPermission;
  location: LocationPermission;
  motion: PermissionStatus;
}

export type PermissionName = keyof PermissionState;

export const PERMISSION_NAMES: readonly PermissionName[] = ['music', 'location', 'motion'];

export interface PermissionService extends Observable<PermissionState> {
  refreshPermission: (name: PermissionName) => Promise<void>;
  refreshAllPermissions: () => Promise<void>;
  requestPermission: (name: PermissionName) => Promise<void>;
  openSystemSettings: () => Promise<void>;
  openLocationSettings: () => Promise<void>;
}

type PermissionQueries = { [Name in PermissionName]: () => Promise<PermissionState[Name]> };

export function createPermissionService({ catalog, permissions }: Adapters): PermissionService {
  const state = createObservable<PermissionState>({
    music: 'undetermined',
    location: 'undetermined',
    motion: 'undetermined',
  });
  const getters: PermissionQueries = {
    music: () => catalog.getPermission(),
    location: () => permissions.getLocationPermission(),
    motion: () => permissions.getMotionPermission(),
  };
  const requests: PermissionQueries = {
    music: () => catalog.requestPermission(),
    location: () => permissions.requestLocationPermission(),
    motion: () => permissions.requestMotionPermission(),
  };

  async function runQuery(queries: PermissionQueries, name: PermissionName): Promise<void> {
    // A failed query says nothing new, so it must not stop a sensor in the middle of a run.
    const status = await queries[name]().catch(() => state.get()[name]);
    if (status !== state.get()[name]) state.set({ ...state.get(), [name]: status });
  }

  return {
    get: state.get,
    subscribe: state.subscribe,
    refreshPermission: (name) => runQuery(getters, name),
    async refreshAllPermissions() {
      await Promise.all(PERMISSION_NAMES.map((name) => runQuery(getters, name)));
    },
    requestPermission: (name) => runQuery(requests, name),
    openSystemSettings: () => permissions.openSystemSettings(),
    openLocationSettings: () => permissions.openLocationSettings(),
  };
}
