import {
  accessSync,
  constants,
  lstatSync,
  readFileSync,
  renameSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { dirname, join } from 'node:path';
import { Refusal } from '@/lib/refusal';

const REASONS: Record<string, string> = {
  ENOENT: 'there is no such file or folder',
  ENOTDIR: 'part of its path is not a folder',
  EISDIR: 'it is a folder',
  EACCES: 'permission is denied',
  EROFS: 'the disk is read-only',
  ENOSPC: 'the disk is full',
  ERR_ENCODING_INVALID_ENCODED_DATA: 'it is not UTF-8 text. Save it as UTF-8',
};

function attempt<Result>(action: 'read' | 'write', path: string, job: () => Result): Result {
  try {
    return job();
  } catch (error) {
    const { code = '', message } = error as NodeJS.ErrnoException;
    throw new Refusal(`Cannot ${action} ${path}: ${REASONS[code] ?? message}.`);
  }
}

export const readText = (path: string): string =>
  attempt('read', path, () => new TextDecoder('utf-8', { fatal: true }).decode(readFileSync(path)));

/** Refuses at once what would otherwise fail after all the work. */
export const checkWritable = (path: string): void =>
  attempt('write', path, () => {
    const existing = statSync(path, { throwIfNoEntry: false });
    if (existing?.isDirectory()) throw new Error(REASONS.EISDIR);
    accessSync(existing ? path : dirname(path), constants.W_OK);
  });

/** A failed write leaves no half-made file, and an earlier file of that name whole. */
export const writeWhole = (path: string, content: string | Uint8Array): void =>
  attempt('write', path, () => {
    // A link or a device, such as /dev/stdout, must be written through and not replaced.
    if (lstatSync(path, { throwIfNoEntry: false })?.isFile() === false) return writeFileSync(path, content);
    const draft = join(dirname(path), `.pipit-${process.pid}.part`);
    try {
      writeFileSync(draft, content);
      renameSync(draft, path);
    } finally {
      rmSync(draft, { force: true });
    }
  });
