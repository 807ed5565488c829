import AsyncStorage from '@react-native-async-storage/async-storage';
import { callServer } from '../cloud/callServer';
import type { Cloud } from '../cloud/connect';

const KEY_PREFIX = 'pipit.account.';

/** Notes that this phone holds data of the account. Signing out keeps that data. */
export const noteAccount = (userId: string) => AsyncStorage.setItem(KEY_PREFIX + userId, 'kept');

/**
 * Erases this phone's copy of every account that has been deleted, here or on another phone.
 * Only the server can tell: to the phone, a deleted account looks like a changed password.
 */
export async function sweepDeletedAccounts(
  cloud: Cloud,
  signedInId: string | null,
  erase: (userId: string) => Promise<void>,
): Promise<void> {
  const userIds = (await AsyncStorage.getAllKeys())
    .filter((key) => key.startsWith(KEY_PREFIX))
    .map((key) => key.slice(KEY_PREFIX.length))
    .filter((userId) => userId !== signedInId);
  if (userIds.length === 0) return;
  for (const userId of (await callServer(cloud, 'findDeletedAccounts', { userIds })).userIds) {
    await erase(userId);
    await AsyncStorage.removeItem(KEY_PREFIX + userId);
  }
}
