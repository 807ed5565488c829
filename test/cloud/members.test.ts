import { doc, getDocFromServer, getFirestore } from 'firebase/firestore';
import { HOUR } from '@/lib/days';
import { isInviteCode } from '@/lib/invites';
import { parseEntry } from '@/lib/records/cloud';
import { callServer } from '@/services/cloud/callServer';
import { connectEmulators } from '../../dev/connectEmulators';
import {
  addBaby,
  codeOf,
  createFamily,
  database,
  find,
  membersOf,
  raiseAlert,
  read,
  signUp,
} from '../support/cloudFamily';
import { eventually } from '../support/eventually';

const { admitParent } = require('../../functions/src/admission');

const readBabyAs = ({ cloud }, babyId) =>
  getDocFromServer(doc(getFirestore(cloud.auth.app), `babies/${babyId}`));

test('a new baby gets its parent and one code, also when the trigger repeats', async () => {
  const anna = await signUp('Anna');
  const { babyId, code } = await addBaby(anna);
  await admitParent(babyId, anna.id);

  expect(isInviteCode(code)).toBe(true);
  expect(await codeOf(babyId)).toBe(code);
  expect(await find('inviteCodes', 'babyId', babyId)).toHaveLength(1);
  const membership = parseEntry('membership', await read(`memberships/${babyId}_${anna.id}`));
  expect(membership).toMatchObject({ role: 'parent', displayName: 'Anna', ownerId: 'server' });
});

test('a code admits a caregiver in any case and spacing, and never changes a member’s role', async () => {
  const [anna, sam] = await Promise.all([signUp('Anna'), signUp('Sam')]);
  const { babyId, code } = await addBaby(anna);
  const signedOut = callServer(connectEmulators('nobody'), 'joinBaby', { code });
  await expect(signedOut).rejects.toHaveProperty('cause.code', 'functions/unauthenticated');

  expect(await sam.call('joinBaby', { code: ` ${[...code.toLowerCase()].join(' ')}` })).toEqual({ babyId });
  await anna.call('joinBaby', { code });
  expect(await membersOf(babyId)).toEqual(['Anna: parent', 'Sam: caregiver']);
  expect((await readBabyAs(sam, babyId)).get('name')).toBe('Mira');

  await sam.rename('Grandpa');
  await eventually(async () =>
    expect(await membersOf(babyId)).toEqual(['Anna: parent', 'Grandpa: caregiver']),
  );
});

test('an account has five wrong tries an hour, even sent at once', async () => {
  const [anna, sam] = await Promise.all([signUp('Anna'), signUp('Sam')]);
  const { babyId, code } = await addBaby(anna);
  const mistype = () => sam.call('joinBaby', { code: '000000' }).catch((error) => error.cause.details);
  for (let tries = 0; tries < 4; tries++) expect(await mistype()).toBe('wrongCode');
  expect((await Promise.all([mistype(), mistype()])).sort()).toEqual(['tooManyTries', 'wrongCode']);
  await expect(sam.call('joinBaby', { code })).rejects.toThrow('Try again in an hour');

  const [first, ...later] = (await read(`joinAttempts/${sam.id}`)).wrongAt;
  await database.doc(`joinAttempts/${sam.id}`).set({ wrongAt: [first - HOUR, ...later] });
  expect(await sam.call('joinBaby', { code })).toEqual({ babyId });
});

test('only the owner removes others, and the owner cannot leave', async () => {
  const [{ anna, sam, babyId, code }, stranger] = await Promise.all([createFamily(), signUp('Eve')]);
  const remove = (caller, { id }) => caller.call('removeMember', { babyId, userId: id });
  await expect(remove(sam, anna)).rejects.toThrow('Only the parent');
  await expect(remove(stranger, sam)).rejects.toThrow('Only the parent');
  await expect(remove(anna, anna)).rejects.toThrow('can’t leave');
  await expect(remove(anna, { id: 'a/b' })).rejects.toHaveProperty(
    'cause.code',
    'functions/invalid-argument',
  );
  await remove(stranger, stranger);

  expect(await membersOf(babyId)).toHaveLength(2);
  expect(await codeOf(babyId)).toBe(code);
});

test.each(['anna', 'sam'])(
  'when %s ends Sam’s membership, his access and the old code end too',
  async (who) => {
    const family = await createFamily();
    const { sam, babyId, code } = family;
    await family[who].call('removeMember', { babyId, userId: sam.id });

    expect(await membersOf(babyId)).toEqual(['Anna: parent']);
    await expect(readBabyAs(sam, babyId)).rejects.toHaveProperty('code', 'permission-denied');
    await expect(sam.call('joinBaby', { code })).rejects.toThrow('No baby has that code');
    expect(await sam.call('joinBaby', { code: await codeOf(babyId) })).toEqual({ babyId });
  },
);

test('an alert is pushed to the other members, and ends with the membership of whoever paired the sensor', async () => {
  const { anna, sam, babyId } = await createFamily();
  const [hers, his] = await Promise.all([raiseAlert(anna, babyId), raiseAlert(sam, babyId)]);
  const pushOf = ({ event }) => read(`${event.replace('alertEvents', 'pushes')}_1`);
  await eventually(async () => expect(await pushOf(hers)).toEqual({ userIds: [sam.id] }));
  await eventually(async () => expect(await pushOf(his)).toEqual({ userIds: [anna.id] }));
  const before = await read(his.event);

  await anna.call('removeMember', { babyId, userId: sam.id });
  const after = await read(his.event);
  expect(after.endedAt).toEqual(expect.any(Number));
  expect(after.updatedAt).toBeGreaterThan(before.updatedAt);
  expect(after.syncedAt.toMillis()).toBeGreaterThan(before.syncedAt.toMillis());
  expect(await read(his.sensor)).toMatchObject({ state: 'unpaired', ownerId: sam.id });
  expect(await read(hers.sensor)).toMatchObject({ state: 'connected' });
  expect(await read(hers.event)).toMatchObject({ endedAt: null });
});
