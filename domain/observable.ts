import { createEmitter, type Subscribe, type Unsubscribe } from './emitter';

export interface Observable<Value> {
  get: () => Value;
  subscribe: Subscribe;
}

export interface MutableObservable<Value> extends Observable<Value> {
  /** Notifies listeners synchronously, in subscription order, if `value` differs by identity. */
  set: (value: Value) => void;
}

export function createObservable<Value>(initialValue: Value): MutableObservable<Value> {
  const changes = createEmitter();
  let currentValue = initialValue;
  return {
    get: () => currentValue,
    subscribe: changes.subscribe,
    set(value) {
      if (Object.is(value, currentValue)) return;
      currentValue = value;
      changes.emit();
    },
  };
}

/** Calls `listener` each time the result of `select` changes. */
export function subscribeToSelection<Value, Selection>(
  observable: Observable<Value>,
  select: (value: Value) => Selection,
  listener: (selection: Selection) => void,
): Unsubscribe {
  let previousSelection = select(observable.get());
  return observable.subscribe(() => {
    const selection = select(observable.get());
    if (Object.is(selection, previousSelection)) return;
    previousSelection = selection;
    listener(selection);
  });
}
