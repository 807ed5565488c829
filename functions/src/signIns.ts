import { FirebaseAuthError, getAuth, type UserRecord } from 'firebase-admin/auth';

/** Null for a deleted account, whose last token goes on working for up to an hour. */
export async function findSignIn(userId: string): Promise<UserRecord | null> {
  try {
    return await getAuth().getUser(userId);
  } catch (error) {
    if (error instanceof FirebaseAuthError && error.code === 'auth/user-not-found') return null;
    throw error;
  }
}

export async function deletedAmong(userIds: string[]): Promise<string[]> {
  const { users } = await getAuth().getUsers(userIds.map((uid) => ({ uid })));
  return userIds.filter((userId) => !users.some(({ uid }) => uid === userId));
}
