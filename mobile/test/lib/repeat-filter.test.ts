import { createRepeatFilter } from '@/lib/repeat-filter';

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
});

/** Each reading is a delay in milliseconds and the value seen after it. */
function filterReadings(readings) {
  const isNewValue = createRepeatFilter(3000);
  return readings.map(([delayMs, value]) => {
    jest.advanceTimersByTime(delayMs);
    return isNewValue(value);
  });
}

it('passes a value once while it keeps being seen', () => {
  expect(
    filterReadings([
      [0, 'a'],
      [2000, 'a'],
      [2000, 'a'],
    ]),
  ).toEqual([true, false, false]);
});

it('passes a value again after it was absent for the window', () => {
  expect(
    filterReadings([
      [0, 'a'],
      [3000, 'a'],
    ]),
  ).toEqual([true, true]);
});

it('passes each of two alternating values once', () => {
  expect(
    filterReadings([
      [0, 'a'],
      [100, 'b'],
      [100, 'a'],
    ]),
  ).toEqual([true, true, false]);
});
