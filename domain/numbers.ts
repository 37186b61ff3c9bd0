export function calculateSum(values: ArrayLike<number>): number {
  const { length } = values;
  let sum = 0;
  for (let index = 0; index < length; index++) sum += values[index];
  return sum;
}

/** Returns the index of the first largest value. */
export function findMaxIndex(values: ArrayLike<number>): number {
  let maxIndex = 0;
  for (let index = 1; index < values.length; index++) {
    if (values[index] > values[maxIndex]) maxIndex = index;
  }
  return maxIndex;
}

/** Returns the upper of the two middle values when their count is even. */
export function findMedian(values: readonly number[]): number {
  return [...values].sort((a, b) => a - b)[Math.floor(values.length / 2)];
}

export function roundToDecimals(value: number, decimalCount: number): number {
  return Number(value.toFixed(decimalCount));
}
