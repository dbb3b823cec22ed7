import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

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

/**
 * Returns `timestamp` moved to the wall-clock time in the UTC fields of `wallClockDate`. A timestamp of the
 * device's zone follows its daylight-saving rules; one that was logged in another zone keeps its offset.
 */
export function setWallClock(timestamp: string, wallClockDate: Date): string {
  const previousWallClock = timestamp.slice(0, WALL_CLOCK_LENGTH);
  const wallClock = wallClockDate.toISOString().slice(0, WALL_CLOCK_LENGTH);
  const withSameOffset = wallClock + timestamp.slice(WALL_CLOCK_LENGTH);
  const isInDeviceZone = createTimestamp(Date.parse(timestamp)).startsWith(previousWallClock);
  // In the repeated hour both offsets are valid, and the record's own must stay.
  const isOffsetStillValid = createTimestamp(Date.parse(withSameOffset)).startsWith(wallClock);
  return isInDeviceZone && !isOffsetStillValid ? createTimestamp(parseISO(wallClock)) : withSameOffset;
}
