import { setImmediate } from 'node:timers/promises';

/** Resolves after every promise callback that is ready to run has run. */
export const flushPromises = () => setImmediate();
