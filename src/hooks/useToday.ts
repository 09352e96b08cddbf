import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { MS_PER_MINUTE } from '../domain/calendar/dates';
import { toDateKey, type DateKey } from '../domain/time';

/**
 * Returns `readClock()`, read again on each minute and on a return to the foreground.
 * Timers stop in the background, and the clock or its time zone can change there.
 */
function useClockValue<Value>(readClock: () => Value): Value {
  const [value, setValue] = useState(readClock);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function refreshValue() {
      setValue(readClock());
      clearTimeout(timer);
      timer = setTimeout(
        refreshValue,
        MS_PER_MINUTE - (Date.now() % MS_PER_MINUTE),
      );
    }
    refreshValue();
    const subscription = AppState.addEventListener('change', refreshValue);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [readClock]);

  return value;
}

const readToday = () => toDateKey(Date.now());
const readMinute = () => Math.floor(Date.now() / MS_PER_MINUTE) * MS_PER_MINUTE;

/** Today's date in the device's time zone. It changes at midnight and with the time zone. */
export function useToday(): DateKey {
  return useClockValue(readToday);
}

/** The start of the current minute, in milliseconds since the Unix epoch. */
export function useCurrentMinute(): number {
  return useClockValue(readMinute);
}
