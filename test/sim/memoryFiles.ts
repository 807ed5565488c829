import type { Files } from '@/services/files/paths';

/** A phone's files, for Node. */
export function memoryFiles(): Files & { stored: Map<string, Uint8Array> } {
  const stored = new Map<string, Uint8Array>();
  return {
    stored,
    write: async (path, bytes) => void stored.set(path, bytes),
    read: async (path) => stored.get(path) ?? null,
    uri: async (path) => (stored.has(path) ? `file:///${path}` : null),
    async remove(path) {
      for (const key of stored.keys()) if (`${key}/`.startsWith(`${path}/`)) stored.delete(key);
    },
  };
}
