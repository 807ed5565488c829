import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { useNow } from '@/hooks/useNow';
import { HOUR, SECOND } from '@/lib/days';

test('the present draws nothing through a night in the background, and is right at once on return', () => {
  jest.useFakeTimers({ now: 0 });
  const { result } = renderHook(() => useNow(SECOND));
  const [, onChange] = AppState.addEventListener.mock.lastCall;
  const enter = (state) => act(() => onChange((AppState.currentState = state)));

  enter('active');
  act(() => jest.advanceTimersByTime(SECOND));
  enter('background');
  act(() => jest.advanceTimersByTime(8 * HOUR));
  expect(result.current).toBe(SECOND);

  enter('active');
  expect(result.current).toBe(8 * HOUR + SECOND);
});

test('on Hermes the zone that cuts days is the one that the app started in', () => {
  const phoneSays = jest.spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions');
  globalThis.HermesInternal = {};
  jest.isolateModules(() => {
    phoneSays.mockReturnValue({ timeZone: 'Europe/Berlin' });
    const { phoneTimeZone } = require('@/lib/days');
    phoneSays.mockReturnValue({ timeZone: 'America/New_York' });
    expect(phoneTimeZone()).toBe('Europe/Berlin');
  });
});
