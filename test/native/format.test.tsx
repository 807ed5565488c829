import { act, renderHook } from '@testing-library/react-native';
import { getCalendars, getLocales } from 'expo-localization';
import { AppState } from 'react-native';
import { useFormat } from '@/hooks/useFormat';

jest.mock('expo-localization', () => ({
  getLocales: jest.fn(() => [{ languageTag: 'en-US', regionCode: 'US' }]),
  getCalendars: jest.fn(() => [{ uses24hourClock: false }]),
}));

test("formats follow the phone's settings, also when they change while the app is away", () => {
  const { result } = renderHook(useFormat);
  const words = ({ quantity, time }) =>
    `${quantity('weightKg', 3.501)} at ${time(+new Date(2026, 5, 15, 14, 52))}`;
  expect(words(result.current)).toBe('7 lb 11.5 oz at 2:52 pm');

  getLocales.mockReturnValue([{ languageTag: 'en-DE', regionCode: 'DE' }]);
  getCalendars.mockReturnValue([{ uses24hourClock: true }]);
  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));
  expect(words(result.current)).toBe('3,50 kg at 14:52');
});
