import { delMany, get, keys, set } from 'idb-keyval';
import type { Files } from './paths';

const objectUrls = new Map<string, string>();

function release(path: string) {
  URL.revokeObjectURL(objectUrls.get(path) ?? '');
  objectUrls.delete(path);
}

export const files: Files = {
  async write(path, bytes) {
    await set(path, bytes);
    release(path);
  },
  read: async (path) => (await get<Uint8Array>(path)) ?? null,
  async uri(path) {
    const bytes = objectUrls.has(path) ? undefined : await get<Uint8Array<ArrayBuffer>>(path);
    if (bytes) objectUrls.set(path, URL.createObjectURL(new Blob([bytes])));
    return objectUrls.get(path) ?? null;
  },
  async remove(path) {
    const doomed = (await keys<string>()).filter((key) => key === path || key.startsWith(`${path}/`));
    await delMany(doomed);
    doomed.forEach(release);
  },
};
