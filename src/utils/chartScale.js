const MIN_AXIS_MAXIMUM = 4;

/** A round number at or above `maxValue` whose half is whole, so that all three ticks read easily. */
export function getAxisMaximum(maxValue) {
  const half = Math.max(maxValue, MIN_AXIS_MAXIMUM) / 2;
  const magnitude = 10 ** Math.floor(Math.log10(half));
  const step = magnitude === 1 ? 1 : magnitude / 2;
  return Math.ceil(half / step) * step * 2;
}
