import { randomUUID } from 'node:crypto';
import { deleteAccount } from '@/services/auth/deleteAccount';
import { DEMO_PASSWORD } from '../../dev/logins';
import {
  addBaby,
  createFamily,
  database,
  find,
  membersOf,
  raiseAlert,
  read,
  signUp,
  writeBaby,
} from '../support/cloudFamily';
import { eventually } from '../support/eventually';

async function expectNothingOfBaby(babyId) {
  expect(await read(`babies/${babyId}`)).toBeUndefined();
  expect((await database.doc(`babies/${babyId}`).listCollections()).map(({ id }) => id)).toEqual([]);
  expect(await find('memberships', 'babyId', babyId)).toEqual([]);
  expect(await find('inviteCodes', 'babyId', babyId)).toEqual([]);
}

function storeBlocks(babyId, count) {
  const batch = database.batch();
  for (let block = 0; block < count; block++)
    batch.set(database.doc(`babies/${babyId}/sampleBlocks/${block}`), {});
  return batch.commit();
}

test('only the owner deletes a baby, nothing of it is left, and a late edit cannot bring it back', async () => {
  const { anna, sam, babyId } = await createFamily();
  const [twin] = await Promise.all([addBaby(anna), raiseAlert(sam, babyId), storeBlocks(babyId, 50)]);
  await expect(sam.call('deleteBaby', { babyId })).rejects.toThrow('Only the parent');
  expect(await membersOf(babyId)).toHaveLength(2);

  await anna.call('deleteBaby', { babyId });
  await expect(raiseAlert(sam, babyId)).rejects.toHaveProperty('code', 'permission-denied');
  await expect(writeBaby(anna, babyId)).rejects.toHaveProperty('code', 'permission-denied');
  await eventually(() => expectNothingOfBaby(babyId));
  expect(await read(`deletedBabies/${babyId}`)).toEqual({ deletedAt: expect.any(Number) });
  expect(await membersOf(twin.babyId)).toEqual(['Anna: parent']);
});

test('a deletion that was cut short is finished by running it again', async () => {
  const anna = await signUp('Anna');
  const babyId = randomUUID();
  await storeBlocks(babyId, 3);
  await anna.call('deleteBaby', { babyId });
  await eventually(() => expectNothingOfBaby(babyId));
});

test('deleting an account takes a fresh sign-in, and removes its documents, memberships and own babies', async () => {
  const { anna, sam, babyId } = await createFamily();
  const own = await addBaby(sam);
  await expect(sam.call('joinBaby', { code: '000000' })).rejects.toThrow('No baby');
  await expect(deleteAccount(sam.cloud.auth, { by: 'password', secret: 'wrong' })).rejects.toThrow(
    'don’t match',
  );
  const askAfterBoth = () => sam.call('findDeletedAccounts', { userIds: [anna.id, sam.id] });
  expect(await askAfterBoth()).toEqual({ userIds: [] });

  await deleteAccount(sam.cloud.auth, { by: 'password', secret: DEMO_PASSWORD });
  await eventually(async () => expect(await read(`users/${sam.id}`)).toBeUndefined());
  await eventually(() => expectNothingOfBaby(own.babyId));
  expect(await read(`joinAttempts/${sam.id}`)).toBeUndefined();
  expect(await membersOf(babyId)).toEqual(['Anna: parent']);
  expect(await askAfterBoth()).toEqual({ userIds: [sam.id] });
});

test('what a deleted account’s other phone still sends is removed too', async () => {
  const [userId, babyId] = [randomUUID(), randomUUID()];
  await database.doc(`babies/${babyId}`).set({ ownerId: userId, name: 'Mira' });
  await eventually(() => expectNothingOfBaby(babyId));
  await database.doc(`users/${userId}`).set({ displayName: 'Anna' });
  await eventually(async () => expect(await read(`users/${userId}`)).toBeUndefined());
});
