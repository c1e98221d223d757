import { randomUUID } from 'node:crypto';
import { mkdir, open, opendir, rename, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { checkedKey, isStorageKey, type Storage } from './storage.ts';

function nullWhenMissing(error: NodeJS.ErrnoException) {
  if (error.code === 'ENOENT' || error.code === 'ENOTDIR') return null;
  throw error;
}

/** Makes a new name in the folder durable. Windows cannot sync a folder and does not need to. */
async function syncFolder(folder: string) {
  if (process.platform === 'win32') return;
  const handle = await open(folder);
  await handle.sync().finally(() => handle.close());
}

export function createFolderStorage(root: string): Storage {
  const fileOf = (key: string) => path.join(root, checkedKey(key));

  async function sizeOf(key: string) {
    const stats = await stat(fileOf(key)).catch(nullWhenMissing);
    return stats?.isFile() ? stats.size : null;
  }

  return {
    sizeOf,

    async put(key, bytes) {
      const file = fileOf(key);
      const folder = path.dirname(file);
      const unfinished = path.join(folder, `.${randomUUID()}`);
      await mkdir(folder, { recursive: true });
      try {
        await writeFile(unfinished, bytes, { flush: true });
        await rename(unfinished, file);
      } catch (error) {
        await rm(unfinished, { force: true });
        throw error;
      }
      await syncFolder(folder);
    },

    async get(key, range) {
      const size = await sizeOf(key);
      if (size === null) return null;
      const handle = await open(fileOf(key)).catch(nullWhenMissing);
      return handle && { body: handle.createReadStream(range), size };
    },

    delete: async (key) => rm(fileOf(key), { force: true }),

    async *list(prefix = '') {
      const entries = await opendir(root, { recursive: true }).catch(nullWhenMissing);
      for await (const entry of entries ?? []) {
        const file = path.relative(root, path.join(entry.parentPath, entry.name));
        const key = file.split(path.sep).join('/');
        if (entry.isFile() && isStorageKey(key) && key.startsWith(prefix)) yield key;
      }
    },
  };
}
