import { setImmediate } from 'node:timers/promises';

/** Lets every pending promise settle. Jest's fake timers do not affect it. */
export const flushPromises = () => setImmediate();
