import { Directory, File, Paths } from 'expo-file-system';
import type { Files } from './paths';

export const files: Files = {
  async write(path, bytes) {
    const file = new File(Paths.document, path);
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
  },
  async read(path) {
    const file = new File(Paths.document, path);
    return file.exists ? file.bytes() : null;
  },
  async uri(path) {
    const file = new File(Paths.document, path);
    return file.exists ? file.uri : null;
  },
  async remove(path) {
    // `exists` is false for a File that is a folder, and the other way round.
    [new File(Paths.document, path), new Directory(Paths.document, path)]
      .find((item) => item.exists)
      ?.delete();
  },
};
