import { useSyncExternalStore } from 'react';
import type { Observable } from '../domain/observable';
import type { Settings } from '../domain/settings';
import type { Workout } from '../domain/workout/workout';
import { useServices } from './ServicesContext';

export function useStore<Value>(store: Observable<Value>): Value {
  return useSyncExternalStore(store.subscribe, store.get);
}

/** Renders only when the selection changes. `select` must not create a new object or array. */
export function useStoreSelection<Value, Selection>(
  store: Observable<Value>,
  select: (value: Value) => Selection,
): Selection {
  return useSyncExternalStore(store.subscribe, () => select(store.get()));
}

export function useStoredSetting<Name extends keyof Settings>(
  name: Name,
): [Settings[Name], (value: Settings[Name]) => void] {
  const { storage, updateSettings } = useServices();
  const value = useStoreSelection(storage.settings, (settings) => settings[name]);
  return [value, (nextValue) => updateSettings({ [name]: nextValue })];
}

/** Returns null while there is no workout. */
export function useWorkoutSelection<Selection>(
  select: (workout: Workout) => Selection,
): Selection | null {
  const { workout } = useServices().workoutController;
  return useStoreSelection(workout, (current) => current && select(current));
}
