// expo-file-system as its native side behaves: `move` is async, `write` and `delete` are not, and
// nothing makes a missing folder or overwrites a file unless asked to.

export const disk = { files: new Map(), folders: new Set(), full: false };

export function resetDisk() {
  Object.assign(disk, {
    files: new Map(),
    folders: new Set(['file:///documents', 'file:///cache']),
    full: false,
  });
}
resetDisk();

export const Paths = { document: { uri: 'file:///documents/' }, cache: { uri: 'file:///cache/' } };

const parentOf = (uri) => uri.slice(0, uri.lastIndexOf('/'));

function needFolder(uri, intermediates) {
  if (disk.folders.has(uri)) return;
  if (!intermediates) throw new Error(`No such folder: ${uri}`);
  needFolder(parentOf(uri), true);
  disk.folders.add(uri);
}

class Item {
  constructor(root, ...names) {
    this.uri = [(root.uri ?? root).replace(/\/$/, ''), ...names.map(encodeURI)].join('/');
  }

  delete() {
    if (!this.exists) throw new Error(`Nothing to delete at ${this.uri}`);
    for (const held of [disk.files, disk.folders]) {
      for (const uri of [...held.keys()]) if (`${uri}/`.startsWith(`${this.uri}/`)) held.delete(uri);
    }
  }
}

export class Directory extends Item {
  get exists() {
    return disk.folders.has(this.uri);
  }

  create({ intermediates, idempotent } = {}) {
    if (this.exists && !idempotent) throw new Error(`${this.uri} already exists`);
    needFolder(parentOf(this.uri), intermediates);
    disk.folders.add(this.uri);
  }
}

export class File extends Item {
  get exists() {
    return disk.files.has(this.uri);
  }

  create({ intermediates, overwrite } = {}) {
    if (this.exists && !overwrite) throw new Error(`${this.uri} already exists`);
    needFolder(parentOf(this.uri), intermediates);
    disk.files.set(this.uri, Buffer.alloc(0));
  }

  write(content) {
    if (disk.full) throw new Error('java.io.IOException: write failed: ENOSPC (No space left on device)');
    needFolder(parentOf(this.uri));
    disk.files.set(this.uri, Buffer.from(content));
  }

  async bytes() {
    return Uint8Array.from(disk.files.get(this.uri));
  }

  async base64() {
    return disk.files.get(this.uri).toString('base64');
  }

  async move(target) {
    await Promise.resolve();
    target.create();
    disk.files.set(target.uri, disk.files.get(this.uri));
    this.delete();
    this.uri = target.uri;
  }
}
