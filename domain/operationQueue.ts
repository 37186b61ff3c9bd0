type EnqueueOperation = <Result>(operation: () => Result | Promise<Result>) => Promise<Result>;

/** Returns a function that runs operations one at a time, in call order, even after a failure. */
export function createOperationQueue(): EnqueueOperation {
  let lastOperation: Promise<unknown> = Promise.resolve();
  return (operation) => {
    const result = lastOperation.then(operation, operation);
    lastOperation = result;
    return result;
  };
}
