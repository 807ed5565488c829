import { randomUUID } from 'node:crypto';
import { asServer } from '../support/asServer';

// No trigger runs in this project, so each call below stands for one delivery of the trigger.
const database = asServer('demo-pipit-push');
const { pushFiring } = require('../../functions/src/push');

async function familyWithEvent(fields = {}) {
  const babyId = randomUUID();
  const baby = database.doc(`babies/${babyId}`);
  const event = baby.collection('alertEvents').doc('event');
  const batch = database.batch().set(baby, { name: 'Zoë & Jo' });
  for (const userId of ['anna', 'omar', 'sam'])
    batch.set(database.doc(`memberships/${babyId}_${userId}`), { babyId, userId });
  const open = {
    ownerId: 'anna',
    metric: 'heartRate',
    side: 'high',
    firings: 1,
    endedAt: null,
    missed: false,
  };
  await batch.set(event, { ...open, ...fields }).commit();
  const send = jest.fn(async () => undefined);
  return { baby, event, send, trigger: () => pushFiring({ send }, babyId, 'event') };
}

test('the other members get one push for each firing, however often the trigger comes', async () => {
  const { event, send, trigger } = await familyWithEvent();
  await Promise.all([trigger(), trigger()]);
  await event.update({ extreme: 190 });
  await trigger();
  expect(send.mock.calls).toEqual([[['omar', 'sam'], 'Zoë & Jo', 'Heart rate is above your limit']]);

  await event.update({ firings: 2 });
  await trigger();
  await trigger();
  expect(send).toHaveBeenCalledTimes(2);
});

test('a push that failed is sent by the retry', async () => {
  const { send, trigger } = await familyWithEvent({ metric: 'position', side: 'prone' });
  send.mockRejectedValueOnce(new Error('The gateway is down'));
  await expect(trigger()).rejects.toThrow('down');
  await trigger();
  await trigger();
  expect(send).toHaveBeenCalledTimes(2);
  expect(send).toHaveBeenLastCalledWith(['omar', 'sam'], 'Zoë & Jo', 'Lying on the tummy');
});

test.each([
  ['has ended', ({ event }) => event.update({ endedAt: 1 })],
  ['was over before a phone heard of it', ({ event }) => event.update({ missed: true, firings: 0 })],
  ['is deleted', ({ event }) => event.set({ ownerId: 'anna', deleted: true })],
  ['is acknowledged', ({ baby }) => baby.collection('acknowledgements').add({ eventId: 'event' })],
  ['belongs to a deleted baby', ({ baby }) => baby.delete()],
])('nobody is woken for an event that %s', async (_, change) => {
  const family = await familyWithEvent();
  await change(family);
  await family.trigger();
  expect(family.send).not.toHaveBeenCalled();
});
