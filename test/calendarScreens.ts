import { act, fireEvent, screen } from '@testing-library/react-native';
import moment from 'moment';

/** Fakes `Date` alone, at a local time such as "2027-01-12T09:00". Timers stay real. */
export function setLocalTime(time: string): void {
  jest.useFakeTimers({
    now: moment(time).valueOf(),
    doNotFake: [
      'cancelAnimationFrame',
      'clearImmediate',
      'clearInterval',
      'clearTimeout',
      'hrtime',
      'nextTick',
      'performance',
      'queueMicrotask',
      'requestAnimationFrame',
      'setImmediate',
      'setInterval',
      'setTimeout',
    ],
    advanceTimers: true,
  });
}

/** Returns the times of an event from local times. */
export function getTimes(start: string, durationMin = 60) {
  return {
    start: moment(start).toISOString(),
    end: moment(start).add(durationMin, 'minutes').toISOString(),
  };
}

export async function pressByRole(role: string, name: string | RegExp) {
  const element = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(element));
}

export function pressButton(name: string | RegExp) {
  return pressByRole('button', name);
}

/** Opens the date or time field `label` and confirms the local time `time`. */
export async function pickDateTime(label: string, time: string) {
  await pressButton(new RegExp(`^${label},`));
  await act(async () =>
    fireEvent(
      screen.getByTestId('date-time-picker'),
      'confirm',
      moment(time).toDate(),
    ),
  );
}
