import { getAxisMaximum } from './chartScale';

it.each([
  [0, 4],
  [5, 6],
  [20, 20],
  [22, 30],
  [730, 800],
])('gives a maximum of %d an axis of %d', (maxValue, expectedMaximum) => {
  expect(getAxisMaximum(maxValue)).toBe(expectedMaximum);
});
