// The real Firebase Authentication SDK in its React Native build. Only `fetch` and native modules are fakes.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { deleteApp, getApps } from 'firebase/app';
import { Share } from 'react-native';
import { linkSentTo, sendSignInLink, signInWithLink } from '@/services/auth/emailLinks';
import { watchIdentity } from '@/services/auth/identity';
import { connect } from '@/services/cloud/connect';
import { persistence } from '@/services/cloud/persistence';
import { shareText } from '@/services/family/shareText';
import { redirectSystemPath } from '../../app/+native-intent';

jest.mock('expo-constants', () => ({
  expoConfig: { ios: { bundleIdentifier: 'app.pipit.ios' }, android: { package: 'app.pipit.android' } },
}));

// After a failed request the SDK leaves its timeout running.
jest.useFakeTimers();

const DOMAIN = 'pipit.example';
const EMAIL = 'anna@example.com';

/** A link as a phone hands it to the app: the action's address, wrapped in the Hosting domain's. */
function emailedLink(route) {
  const action = `https://${DOMAIN}/__/auth/action?apiKey=key&mode=signIn&oobCode=c0de&continueUrl=https://${DOMAIN}${route}&lang=en`;
  return `https://${DOMAIN}/__/auth/links?link=${encodeURIComponent(action)}`;
}

const quitApp = () => Promise.all(getApps().map(deleteApp));

async function startApp() {
  await quitApp();
  return connect({ apiKey: 'key', authDomain: DOMAIN, projectId: 'pipit' }, persistence).auth;
}

const requestsTo = (method) =>
  fetch.mock.calls
    .filter(([url]) => url.includes(`accounts:${method}`))
    .map(([, { body }]) => JSON.parse(body));

beforeEach(async () => {
  await AsyncStorage.clear();
  const account = { localId: 'anna', email: EMAIL };
  const answer = { ...account, idToken: 'id', refreshToken: 'refresh', expiresIn: '3600', users: [account] };
  global.fetch = jest.fn(async () => ({ ok: true, json: async () => answer }));
});

afterAll(quitApp);

test('a sign-in link is made to open this app, and its address is kept for then', async () => {
  await sendSignInLink(await startApp(), EMAIL);
  expect(requestsTo('sendOobCode')).toMatchObject([
    {
      continueUrl: `https://${DOMAIN}/sign-in-link`,
      canHandleCodeInApp: true,
      iOSBundleId: 'app.pipit.ios',
      androidPackageName: 'app.pipit.android',
    },
  ]);
  expect(await linkSentTo()).toBe(EMAIL);
});

test.each([
  ['for signing in', emailedLink('/sign-in-link'), '/sign-in-link'],
  ['for deleting the account', emailedLink('/settings'), '/settings'],
  ['that names any other route', emailedLink('/pairing'), '/sign-in-link'],
  ['of Pipit’s own', 'pipit://notes', 'pipit://notes'],
  [
    'that was cut short',
    `https://${DOMAIN}/__/auth/links?link=%E`,
    `https://${DOMAIN}/__/auth/links?link=%E`,
  ],
])('a link %s is routed', (_, path, route) => {
  expect(redirectSystemPath({ path })).toBe(route);
});

test('a sign-in outlasts a restart, and is known before the server has answered', async () => {
  const auth = await startApp();
  const stop = watchIdentity(auth, () => undefined);
  await signInWithLink(auth, EMAIL, emailedLink('/sign-in-link'));
  stop();
  expect(requestsTo('signInWithEmailLink')).toMatchObject([{ email: EMAIL, oobCode: 'c0de' }]);

  let loseSignal;
  const silence = new Promise((resolve) => (loseSignal = resolve));
  fetch.mockImplementation(() => silence.then(() => Promise.reject(new TypeError('Network request failed'))));
  const restarted = await startApp();
  expect(await new Promise((resolve) => watchIdentity(restarted, resolve))).toMatchObject({ id: 'anna' });
  expect(restarted.currentUser).toBeNull();

  loseSignal();
  await restarted.authStateReady();
  expect(restarted.currentUser.uid).toBe('anna');
});

test('an invitation opens the share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });
  expect(await shareText('Enter GR3 NNW')).toBe('offered');
  expect(share).toHaveBeenCalledWith({ message: 'Enter GR3 NNW' });
});
