import debounce from 'lodash.debounce';
import { useEffect, useMemo, useState } from 'react';

const DEFAULT_DELAY_MS = 200;

export function useDebouncedValue(value: string, delayMs = DEFAULT_DELAY_MS): string {
  const [debouncedValue, setDebouncedValue] = useState(value);
  const scheduleUpdate = useMemo(() => debounce(setDebouncedValue, delayMs), [delayMs]);

  useEffect(() => {
    scheduleUpdate(value);
    return scheduleUpdate.cancel;
  }, [scheduleUpdate, value]);

  return debouncedValue;
}
