import { flushPromises } from './flushPromises';

/** Leaves the next call of `mockFunction` pending, and returns the function that resolves it. */
export function deferNextCall(mockFunction) {
  let resolveCall;
  mockFunction.mockReturnValueOnce(
    new Promise((resolve) => {
      resolveCall = resolve;
    }),
  );
  return (value) => {
    resolveCall(value);
    return flushPromises();
  };
}
