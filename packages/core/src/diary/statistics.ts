/** Five-number summary of a sample. */
export type Distribution = {
  count: number;
  min: number;
  lowerQuartile: number;
  median: number;
  upperQuartile: number;
  max: number;
};

/** Returns the quantile `fraction` of the non-empty, ascending `sortedValues`, by linear interpolation. */
export function getQuantile(sortedValues: ArrayLike<number>, fraction: number): number {
  const position = (sortedValues.length - 1) * fraction;
  const lowerValue = sortedValues[Math.floor(position)]!;
  return lowerValue + (sortedValues[Math.ceil(position)]! - lowerValue) * (position % 1);
}

export function summarizeDistribution(values: readonly number[]): Distribution | null {
  if (values.length === 0) return null;
  const sortedValues = Float64Array.from(values).sort();
  return {
    count: values.length,
    min: getQuantile(sortedValues, 0),
    lowerQuartile: getQuantile(sortedValues, 0.25),
    median: getQuantile(sortedValues, 0.5),
    upperQuartile: getQuantile(sortedValues, 0.75),
    max: getQuantile(sortedValues, 1),
  };
}
