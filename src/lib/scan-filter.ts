/** The time for which a code must be out of view before it counts again. */
const MIN_ABSENCE_MS = 1500;

/** Returns a predicate that accepts only the first of the camera's consecutive detections of a code. */
export function createScanFilter(): (code: string, timeMs: number) => boolean {
  const lastDetectionTimes = new Map<string, number>();
  return (code, timeMs) => {
    const absenceMs = timeMs - (lastDetectionTimes.get(code) ?? -Infinity);
    lastDetectionTimes.set(code, timeMs);
    return absenceMs >= MIN_ABSENCE_MS;
  };
}
