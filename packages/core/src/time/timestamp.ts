import { formatISO } from 'date-fns/formatISO';

const DAY_KEY_LENGTH = 'yyyy-MM-dd'.length;
const WALL_CLOCK_LENGTH = 'yyyy-MM-ddTHH:mm:ss'.length;

/** Returns the stored form of `instant`: ISO 8601 with the device's UTC offset at that instant. */
export function createTimestamp(instant: Date | number): string {
  return formatISO(instant);
}

/** Returns the calendar day (`yyyy-MM-dd`) of `timestamp` in the UTC offset it was logged in. */
export function getDayKey(timestamp: string): string {
  return timestamp.slice(0, DAY_KEY_LENGTH);
}

/** Returns a `Date` whose UTC fields equal the wall-clock fields of `timestamp`. Not for durations. */
export function getWallClockDate(timestamp: string): Date {
  return new Date(`${timestamp.slice(0, WALL_CLOCK_LENGTH)}Z`);
}
