import { router } from 'expo-router';
import { AlertBanners } from '@/components/alerts/AlertBanners';
import { Sheet, useLeaveGuard } from '@/components/shared';
import { readShownBaby } from '@/services/family/babies';
import { saveRecord } from '@/services/store';
import { openNursery } from '../support/nursery';
import { press, showScreen } from './support/showScreen';

let mockBabyId;

jest.mock('expo-notifications', () => require('./support/fakeNotifications'));
jest.mock('expo-router', () => ({
  ...jest.requireActual('expo-router'),
  router: { navigate: jest.fn() },
  useNavigation() {},
}));
jest.mock('expo-router/react-navigation', () => ({
  ...jest.requireActual('expo-router/react-navigation'),
  usePreventRemove() {},
}));
jest.mock('@/hooks/useConcerns', () => ({
  useConcerns: () => [
    { id: 'low', title: 'Low', event: { babyId: mockBabyId, metric: 'spo2', state: 'open' } },
  ],
}));

function TypedScreen() {
  useLeaveGuard(true);
  return null;
}

/** Shows Mira and taps an alert for a baby. Gives a function that tells which one is shown. */
async function tapAlertFor(babyId, element) {
  mockBabyId = babyId;
  const { store } = await openNursery();
  const mira = await store.read(readShownBaby);
  await store.write((tx) => saveRecord(tx, 'baby', { ...mira, id: 'twin', babyId: 'twin' }));
  await showScreen(
    <>
      <AlertBanners />
      {element}
    </>,
    store,
    mira,
  );
  await press('See chart');
  return async () => (await store.read(readShownBaby)).id;
}

beforeEach(() => {
  jest.useFakeTimers();
  router.navigate.mockClear();
});

test('a twin’s alert asks before it takes away a sheet with something typed', async () => {
  const onClose = jest.fn();
  const shown = await tapAlertFor('twin', <Sheet open dirty title="Add" onClose={onClose} />);
  await press('Keep editing');
  expect([await shown(), onClose.mock.calls, router.navigate.mock.calls]).toEqual(['mira', [], []]);

  await press('See chart');
  await press('Discard');
  expect([await shown(), onClose.mock.calls.length, router.navigate.mock.calls]).toEqual([
    'twin',
    1,
    [['/vital/spo2']],
  ]);
});

test('a sheet with nothing typed closes unasked, and a form beneath the chart keeps its text', async () => {
  const onClose = jest.fn();
  await tapAlertFor(
    'mira',
    <>
      <TypedScreen />
      <Sheet open title="Add" onClose={onClose} />
    </>,
  );
  expect([onClose.mock.calls.length, router.navigate.mock.calls]).toEqual([1, [['/vital/spo2']]]);
});

test('a form on a screen asks before the baby changes', async () => {
  const shown = await tapAlertFor('twin', <TypedScreen />);
  await press('Keep editing');
  expect(await shown()).toBe('mira');
});
