import debounce from 'lodash.debounce';
import { useEffect, useMemo, useState } from 'react';

const DEFAULT_DELAY_MS = 200;

/** Calls `onUpdate` with `value` once it has not changed for `delayMs`. */
export function useDebouncedUpdate(
  value: string,
  onUpdate: (value: string) => void,
  delayMs = DEFAULT_DELAY_MS,
): void {
  const scheduleUpdate = useMemo(() => debounce(onUpdate, delayMs), [delayMs, onUpdate]);

  useEffect(() => {
    scheduleUpdate(value);
    return scheduleUpdate.cancel;
  }, [scheduleUpdate, value]);
}

export function useDebouncedValue(value: string, delayMs?: number): string {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useDebouncedUpdate(value, setDebouncedValue, delayMs);
  return debouncedValue;
}
