// The whole app with its release adapters, offline. Only Firebase, SQLite's binding and native modules are fakes.
import { resetStack } from './support/fakeBlePlx';
import { router } from 'expo-router';
import { act, fireEvent, getMockContext, renderRouter, screen } from 'expo-router/testing-library';
import { scheduleNotificationAsync } from 'expo-notifications';
import { PermissionsAndroid } from 'react-native';
import * as positions from '@/lib/positions';
import { reportFolder } from '@/services/files/paths';
import { ingestPackets } from '@/services/ingest';
import { readLatestSessions } from '@/services/latest';
import { keepPages } from '@/services/reports/pastReports';
import { saveRecord } from '@/services/store';
import { openAccountData } from '@/context/accountData';
import { demoBaby } from '../../dev/demoBaby';
import { playRecording } from '../../dev/recording';
import { bodyPackets, heartRates } from '../support/nursery';

let mockUser;

jest.mock('firebase/app', () => ({ initializeApp() {}, FirebaseError: class extends Error {} }));
jest.mock('firebase/functions', () => ({ getFunctions() {} }));
jest.mock('firebase/auth', () => ({
  getReactNativePersistence() {},
  initializeAuth: () => ({}),
  isSignInWithEmailLink: () => false,
  onAuthStateChanged(_, listener) {
    void Promise.resolve(mockUser).then(listener);
    return () => undefined;
  },
}));
jest.mock('@/config/firebase', () => ({ firebaseOptions: {}, missingSettings: [] }));
jest.mock('@/services/sync/firestoreServer', () => {
  const { MemoryDatabase } = require('../support/sync/memoryDatabase');
  const database = new MemoryDatabase(require('@/services/clock').systemClock);
  return {
    firestoreServer: (_, userId) =>
      require('../support/sync/memoryServer').memoryServer(database, userId, { online: false }),
  };
});
jest.mock('@adapters/database', () => ({ openDatabase: () => require('../../dev/nodeDriver').nodeDriver() }));
jest.mock('@/services/reports/assetBase64', () => ({ assetBase64: async () => '' }));
jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-file-system', () => require('./support/fakeFileSystem'));
jest.mock('expo-notifications', () => require('./support/fakeNotifications'));

const ANNA = { uid: 'anna', email: 'anna@example.com', displayName: 'Anna' };

/** For each route file, the addresses to open and words that show only once its data has been read. */
const SIGNED_IN = {
  '(tabs)/index': { '/': /Last feed/ },
  '(tabs)/feeding': { '/feeding': /\d+ ml/ },
  '(tabs)/sleep': { '/sleep': /Sleep score/ },
  '(tabs)/growth': { '/growth': /percentile/ },
  '(tabs)/reports': { '/reports': /\d+ feeds on/ },
  'report-preview': { '/report-preview': /\d+ feeds on/ },
  'report/[id]': { '/report/visit': /· 1 page/ },
  'vital/[metric]': {
    '/vital/heartRate': /Lowest/,
    '/vital/position': /On back/,
    '/vital/other': /Last feed/,
  },
  'feed/[id]': { '/feed/:feed': /Flow over time/ },
  'sleep-session/[id]': { '/sleep-session/:sleep': /Time in each stage/ },
  'notes/index': { '/notes': /Rash on arm/ },
  'notes/[id]': { '/notes/rash': /Edit note/, '/notes/new': /New note/ },
  insights: { '/insights': /Playing/ },
  notify: { '/notify': /Save limits/ },
  pairing: { '/pairing': /Pair a sensor/, '/pairing?first=1': /Pair Mira’s sensors/ },
  settings: { '/settings': /anna@example.com/ },
  'add-baby': { '/add-baby': /Birth date/ },
  '+not-found': { '/nowhere': /Last feed/ },
};
const SIGNED_OUT = {
  welcome: { '/welcome': /Email me a sign-in link/ },
  'create-account': { '/create-account': /Create an account/ },
  'reset-password': { '/reset-password': /Choose a new password/ },
  'sign-in-link': { '/sign-in-link': /Check your email/ },
};

let store, sensors, ids;

beforeAll(async () => {
  jest.useFakeTimers({ now: new Date(2026, 5, 15, 14, 52) });
  resetStack([]);
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(true);
  jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({});

  ({ store } = await openAccountData(ANNA.uid));
  const babyId = 'mira';
  ({ sensors } = await playRecording(store, demoBaby(Date.now(), { days: 3, calm: true }), { babyId }));
  const report = await store.write(async (tx) => {
    const made = { babyId, createdAt: tx.now };
    const { uid: id, ...names } = ANNA;
    await saveRecord(tx, 'user', {
      id,
      ...names,
      disclaimerAcceptedAt: tx.now,
      units: 'metric',
      pushToken: null,
    });
    await saveRecord(tx, 'note', { ...made, id: 'rash', text: 'Rash on arm', photoIds: [] });
    const choice = {
      from: '2026-06-01',
      to: '2026-06-07',
      sections: ['growth'],
      earlierGrowth: false,
      question: '',
    };
    return saveRecord(tx, 'report', { ...made, ...choice, id: 'visit', fileName: 'Mira.pdf' });
  });
  await keepPages(reportFolder(ANNA.uid, report), { paper: 'a4', pages: [{ title: 'Growth', markup: '' }] });
  const { feeds, sleep } = await store.read((db) => readLatestSessions(db, babyId));
  ids = { feed: feeds.find((feed) => feed.source === 'bottle').id, sleep: sleep.id };
});

const errors = jest.spyOn(console, 'error');
afterEach(() => expect(errors.mock.calls.splice(0)).toEqual([]));

/** Lets the queries answer, and gives every view a size, without which no chart is drawn. */
async function settle() {
  const measured = { nativeEvent: { layout: { x: 0, y: 0, width: 358, height: 600 } }, persist() {} };
  for (let round = 0; round < 8; round += 1) {
    await act(async () => {
      await jest.advanceTimersByTimeAsync(50);
      const views = screen.UNSAFE_root.findAll(({ type, props }) => type === 'View' && props.onLayout);
      views.forEach((view) => view.props.onLayout(measured));
    });
  }
}

async function open(address, user = ANNA) {
  mockUser = user;
  renderRouter('./app', { initialUrl: address.replace(/:(\w+)/, (_, name) => ids[name]) });
  await settle();
}

async function press(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await settle();
}

const visits = (routes, user) =>
  Object.values(routes)
    .flatMap(Object.entries)
    .map((visit) => [...visit, user]);

test('every route file is listed here', () => {
  const files = getMockContext('./app')
    .keys()
    .filter((file) => !/_layout|native-intent/.test(file));
  const listed = (group, routes) => Object.keys(routes).map((name) => `./${group}/${name}.tsx`);
  expect(files.sort()).toEqual([...listed('(app)', SIGNED_IN), ...listed('(auth)', SIGNED_OUT)].sort());
});

test.each([...visits(SIGNED_OUT, null), ...visits(SIGNED_IN, ANNA)])(
  '%s renders',
  async (address, words, user) => {
    await open(address, user);
    expect(screen.getAllByText(words)).not.toEqual([]);
    expect(screen.queryByText(/Something went wrong|That didn’t load|undefined|NaN/)).toBeNull();
  },
  300_000,
);

test('the preview lays out the seeded days', async () => {
  await open('/reports');
  await press('Preview');
  expect(screen.getByText(/Page 1 of [56]/)).toBeOnTheScreen();
});

test('a screen that crashes offers a way back, and alerts go on meanwhile', async () => {
  await open('/');
  errors.mockImplementation(() => undefined);
  const broken = jest.spyOn(positions, 'positionSpans').mockImplementation(() => {
    throw new Error('broken chart');
  });
  act(() => router.push('/vital/position'));
  await settle();
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  expect(screen.queryByText(/broken chart/)).toBeNull();

  for (const packet of bodyPackets(Math.ceil(Date.now() / 1000) * 1000, heartRates(200, 200), 9_000_000)) {
    jest.setSystemTime(packet.ts * 1000);
    await act(() =>
      store.write((tx) => ingestPackets(tx, sensors.body.id, [{ ...packet, heardAt: tx.now }])),
    );
  }
  await settle();
  expect(screen.getByText('Heart rate is above your limit')).toBeOnTheScreen();
  expect(scheduleNotificationAsync.mock.calls.map(([{ content }]) => content.title)).toContain(
    'Mira: Heart rate is above your limit',
  );

  await press('Back');
  expect(screen.getByRole('button', { name: /^Heart rate, 200 bpm, Above/ })).toBeOnTheScreen();
  broken.mockRestore();
  errors.mockRestore();
});
