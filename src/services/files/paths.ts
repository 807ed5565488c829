/** Files that outlast a restart. Paths are relative, because iOS moves an app's folder on each update. */
export interface Files {
  write(path: string, bytes: Uint8Array): Promise<void>;
  read(path: string): Promise<Uint8Array | null>;
  /** An address that an image or the share sheet can open, or null if this phone lacks the file. */
  uri(path: string): Promise<string | null>;
  /** Removes a file, or a folder with all in it. A missing one is no error. */
  remove(path: string): Promise<void>;
}

// Ids arrive from other phones, so none may name a folder of its own choosing.
const segment = (id: string) => id.replace(/[^\w-]/g, '_');

export const accountFolder = (userId: string) => `accounts/${segment(userId)}`;

export const babyFolder = (userId: string, babyId: string) => `${accountFolder(userId)}/${segment(babyId)}`;

interface Filed {
  id: string;
  babyId: string;
}

export const photoPath = (userId: string, photo: Filed) =>
  `${babyFolder(userId, photo.babyId)}/photos/${segment(photo.id)}.jpg`;

/** Each report has a folder, so that two with the same file name never overwrite each other. */
export const reportFolder = (userId: string, report: Filed) =>
  `${babyFolder(userId, report.babyId)}/reports/${segment(report.id)}`;
