/** Discards the outcome of a native call that no caller awaits and whose failure has no remedy. */
export function ignoreRejection(promise: Promise<unknown>): void {
  promise.catch(() => undefined);
}
