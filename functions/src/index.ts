import { pushGateway } from '@adapters/pushGateway';
import { onDocumentCreated, onDocumentWritten } from 'firebase-functions/firestore';
import { onCall } from 'firebase-functions/https';
import { runWith } from 'firebase-functions/v1';
import { CALL_INPUTS, type CallResults } from '@/lib/serverCalls';
import { admitCaregiver, admitParent } from './admission';
import { callerOf, inputOf } from './calls';
import { closeBaby, eraseAccount, eraseBabyRecords } from './deletion';
import { endMembership, shareDisplayName } from './members';
import { pushFiring } from './push';
import { deletedAmong, findSignIn } from './signIns';

export const joinBaby = onCall(async (request): Promise<CallResults['joinBaby']> => ({
  babyId: await admitCaregiver(callerOf(request), inputOf(request, CALL_INPUTS.joinBaby).code),
}));

export const removeMember = onCall((request) => {
  const { babyId, userId } = inputOf(request, CALL_INPUTS.removeMember);
  return endMembership(callerOf(request), babyId, userId);
});

export const deleteBaby = onCall((request) =>
  closeBaby(callerOf(request), inputOf(request, CALL_INPUTS.deleteBaby).babyId),
);

// Open to a phone that is signed out, as a deleted account's phone is. Account ids cannot be guessed.
export const findDeletedAccounts = onCall(async (request): Promise<CallResults['findDeletedAccounts']> => ({
  userIds: await deletedAmong(inputOf(request, CALL_INPUTS.findDeletedAccounts).userIds),
}));

// Every trigger is safe to repeat, so each is retried until it succeeds.

export const onBabyCreated = onDocumentCreated(
  { document: 'babies/{babyId}', retry: true },
  // Deleting a document that is already gone can come as an event with nothing in it.
  ({ params, data }) => data?.exists && admitParent(params.babyId, data.get('ownerId')),
);

export const onBabyDeleted = onDocumentWritten(
  { document: 'deletedBabies/{babyId}', retry: true, timeoutSeconds: 540 },
  ({ params, data }) => data?.after.exists && eraseBabyRecords(params.babyId),
);

export const onUserWritten = onDocumentWritten(
  { document: 'users/{userId}', retry: true },
  async ({ params: { userId }, data }) => {
    if (!data?.after.exists || data.after.get('displayName') === data.before.get('displayName')) return;
    // Another phone of a deleted account may still send its queue.
    await ((await findSignIn(userId)) ? shareDisplayName(userId) : eraseAccount(userId));
  },
);

export const onAlertEventWritten = onDocumentWritten(
  { document: 'babies/{babyId}/alertEvents/{eventId}', retry: true },
  ({ params, data }) =>
    data?.after.get('endedAt') === null && pushFiring(pushGateway, params.babyId, params.eventId),
);

// Only first-generation functions hear of a deleted account.
export const onAccountDeleted = runWith({ failurePolicy: true })
  .auth.user()
  .onDelete(({ uid }) => eraseAccount(uid));
