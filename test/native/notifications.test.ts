import * as Expo from 'expo-notifications';
import { Platform } from 'react-native';
import { notifications } from '@/services/notify/notifications';

jest.mock('expo-notifications', () => require('./support/fakeNotifications'));

const isAndroid = Platform.OS === 'android';
const destination = { babyId: 'mira', metric: 'heartRate' };
const alert = {
  id: 'event',
  title: 'Mira: Heart rate is above your limit',
  body: '190 bpm now',
  destination,
};
const tapOn = (data) => ({ notification: { request: { content: { data } } } });
const [[foregroundHandler]] = Expo.setNotificationHandler.mock.calls;
const firstCall = (fake) => fake.mock.invocationCallOrder[0];

beforeEach(() => jest.clearAllMocks());

test('an alert shows and sounds while the app is open', async () => {
  const shown = { shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true };
  expect(await foregroundHandler.handleNotification()).toMatchObject(shown);
});

test('an alert is time-sensitive, and on Android goes to a loud channel that is made first', async () => {
  await notifications.show(alert);
  const content = { title: alert.title, data: destination, sound: true, interruptionLevel: 'timeSensitive' };
  expect(Expo.scheduleNotificationAsync.mock.calls).toMatchObject([
    [{ identifier: 'event', content, trigger: isAndroid ? { channelId: 'alerts-v1' } : null }],
  ]);
  const channel = ['alerts-v1', { importance: Expo.AndroidImportance.MAX }];
  expect(Expo.setNotificationChannelAsync.mock.calls).toMatchObject(isAndroid ? [channel] : []);
});

test('the channel exists before permission is asked for', async () => {
  await notifications.ask();
  expect(firstCall(Expo.requestPermissionsAsync)).toBeGreaterThan(
    isAndroid ? firstCall(Expo.setNotificationChannelAsync) : 0,
  );
});

test('a scheduled notification is handed to the system under its id, and can be taken back', async () => {
  await notifications.schedule(alert, 1_800_000_000_000);
  expect(Expo.scheduleNotificationAsync.mock.calls).toMatchObject([
    [{ identifier: 'event', trigger: { type: 'date', date: 1_800_000_000_000, channelId: 'alerts-v1' } }],
  ]);
  await notifications.withdraw('event');
  expect(Expo.cancelScheduledNotificationAsync).toHaveBeenCalledWith('event');
  expect(Expo.dismissNotificationAsync).toHaveBeenCalledWith('event');
});

const { PROVISIONAL, AUTHORIZED } = Expo.IosAuthorizationStatus;
const { NONE, LOW, MAX } = Expo.AndroidImportance;
const allowed = { status: 'granted', granted: true, canAskAgain: true };

test.each([
  ['allowed', 'granted', allowed, MAX],
  ['not asked yet', 'undetermined', { status: 'undetermined', granted: false, canAskAgain: true }, MAX],
  ['refused', 'denied', { status: 'denied', granted: false, canAskAgain: false }, MAX],
  ...(isAndroid
    ? [
        ['switched off after being granted', 'denied', { ...allowed, status: 'denied' }, MAX],
        ['blocked for the channel', 'denied', allowed, NONE],
        ['silenced for the channel', 'quiet', allowed, LOW],
      ]
    : [
        ['provisional', 'quiet', { status: 'undetermined', ios: { status: PROVISIONAL } }, MAX],
        ['without sound', 'quiet', { ...allowed, ios: { status: AUTHORIZED, allowsSound: false } }, MAX],
      ]),
])('notifications that are %s count as %s', async (_, expected, answer, importance) => {
  Expo.getPermissionsAsync.mockResolvedValueOnce(answer);
  Expo.setNotificationChannelAsync.mockResolvedValueOnce({ importance });
  expect(await notifications.permission()).toBe(expected);
});

test('a tap leads to its vital, also the one that launched the app, and a test alert leads nowhere', () => {
  const remove = jest.fn();
  Expo.getLastNotificationResponse.mockReturnValue(tapOn(destination));
  Expo.addNotificationResponseReceivedListener.mockReturnValue({ remove });
  const opened = [];
  const stop = notifications.onOpen((where) => opened.push(where));
  expect(Expo.clearLastNotificationResponse).toHaveBeenCalled();

  const [[onTap]] = Expo.addNotificationResponseReceivedListener.mock.calls;
  [{}, { babyId: 'mira', metric: '../settings' }, { babyId: 'noa' }].map(tapOn).forEach((tap) => onTap(tap));
  stop();
  expect(opened).toEqual([destination, { babyId: 'noa' }]);
  expect(remove).toHaveBeenCalled();
});
