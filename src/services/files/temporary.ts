import { File, Paths } from 'expo-file-system';

/** Deletes a file that a native module left in Pipit's cache. A file anywhere else is not ours to delete. */
export function discardTemporary(uri: string): void {
  if (!uri.startsWith(Paths.cache.uri)) return;
  const file = new File(uri);
  if (file.exists) file.delete();
}
