import { act, renderHook } from '@testing-library/react-native';
import { useToday } from './useToday';

afterEach(() => jest.useRealTimers());

test('today changes at midnight with the app left open', () => {
  jest.useFakeTimers({ now: new Date('2027-01-12T23:58:30') });
  const { result } = renderHook(useToday);

  act(() => jest.advanceTimersByTime(89_999));
  expect(result.current).toBe('2027-01-12');

  act(() => jest.advanceTimersByTime(1));
  expect(result.current).toBe('2027-01-13');
});
