import { createStore } from 'zustand';

/** South Africa has no daylight saving, so a fixed offset replaces Hermes's uneven time zone data. */
const SCHOOL_UTC_OFFSET_MS = 2 * 60 * 60 * 1000;

export const clockStore = createStore(() => ({ serverOffsetMs: 0 }));

/** The `Date` header is precise to a second and arrives late, so a smaller difference is not a clock error. */
const CLOCK_TOLERANCE_MS = 5000;

export function synchronizeClock(serverTime: Date): void {
  if (Math.abs(serverTime.getTime() - getCurrentTime().getTime()) > CLOCK_TOLERANCE_MS) {
    clockStore.setState({ serverOffsetMs: serverTime.getTime() - Date.now() });
  }
}

/** Returns the phone's time, corrected by the server's. */
export function getCurrentTime(): Date {
  return new Date(Date.now() + clockStore.getState().serverOffsetMs);
}

function formatSchoolDateTime(instant: Date): string {
  return new Date(instant.getTime() + SCHOOL_UTC_OFFSET_MS).toISOString();
}

/** Returns the `YYYY-MM-DD` date in South Africa. */
export function getSchoolDate(instant = getCurrentTime()): string {
  return formatSchoolDateTime(instant).slice(0, 10);
}

/** Returns the `HH:mm` time in South Africa. */
export function getSchoolTime(instant = getCurrentTime()): string {
  return formatSchoolDateTime(instant).slice(11, 16);
}

export function getSchoolYear(instant = getCurrentTime()): number {
  return Number(getSchoolDate(instant).slice(0, 4));
}
