import { randomUUID } from 'node:crypto';
import { mkdir, open, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Readable } from 'node:stream';

export interface MediaStore {
  /** Stores `content` durably and returns its storage key. A key is never reused. */
  saveFile(schoolId: string, content: Buffer): Promise<string>;
  readFile(storageKey: string): Promise<Buffer>;
  /** Returns undefined if the file does not exist. */
  openFile(storageKey: string): Promise<Readable | undefined>;
  deleteFile(storageKey: string): Promise<void>;
  deleteSchoolFiles(schoolId: string): Promise<void>;
}

export function createDiskMediaStore(mediaDirectory: string): MediaStore {
  return {
    async saveFile(schoolId, content) {
      const storageKey = `${schoolId}/${randomUUID()}`;
      await mkdir(join(mediaDirectory, schoolId), { recursive: true, mode: 0o700 });
      await writeFile(join(mediaDirectory, storageKey), content, { flush: true, mode: 0o600 });
      return storageKey;
    },
    readFile: (storageKey) => readFile(join(mediaDirectory, storageKey)),
    async openFile(storageKey) {
      try {
        return (await open(join(mediaDirectory, storageKey))).createReadStream();
      } catch (error) {
        if (error instanceof Error && 'code' in error && error.code === 'ENOENT') return undefined;
        throw error;
      }
    },
    deleteFile: (storageKey) => rm(join(mediaDirectory, storageKey), { force: true }),
    deleteSchoolFiles: (schoolId) => rm(join(mediaDirectory, schoolId), { recursive: true, force: true }),
  };
}

export async function deleteSavedFilesOnError<Result>(
  mediaStore: MediaStore,
  callback: (mediaStore: MediaStore) => Promise<Result>,
): Promise<Result> {
  const storageKeys: string[] = [];
  const saveFile: MediaStore['saveFile'] = async (schoolId, content) => {
    const storageKey = await mediaStore.saveFile(schoolId, content);
    storageKeys.push(storageKey);
    return storageKey;
  };
  try {
    return await callback({ ...mediaStore, saveFile });
  } catch (error) {
    await Promise.allSettled(storageKeys.map((storageKey) => mediaStore.deleteFile(storageKey)));
    throw error;
  }
}
