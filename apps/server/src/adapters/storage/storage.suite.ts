import { randomBytes, randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { expect, it } from 'vitest';
import type { ByteRange, Storage } from './storage.ts';

/** What every storage adapter has to do. */
export function behavesAsStorage(open: () => Storage) {
  const freshKey = () => `suite/${randomUUID()}.jpg`;

  async function read(key: string, range?: ByteRange) {
    const file = await open().get(key, range);
    return file && { size: file.size, bytes: await buffer(file.body) };
  }

  it('gives back the last bytes put', async () => {
    const [key, bytes] = [freshKey(), randomBytes(300_000)];
    await open().put(key, randomBytes(10));
    await open().put(key, bytes);
    const file = await read(key);
    expect(file?.bytes.equals(bytes)).toBe(true);
    expect([file?.size, await open().sizeOf(key)]).toEqual([300_000, 300_000]);
  });

  it('reads a range, and tells the whole size', async () => {
    const key = freshKey();
    await open().put(key, Buffer.from('0123456789'));
    expect(await read(key, { start: 2, end: 4 })).toEqual({ size: 10, bytes: Buffer.from('234') });
  });

  it('knows nothing of a deleted file, and deletes it again without complaint', async () => {
    const key = freshKey();
    await open().put(key, randomBytes(10));
    await open().delete(key);
    await open().delete(key);
    expect([await read(key), await open().sizeOf(key)]).toEqual([null, null]);
  });

  it('lists every key below a prefix, past one page of a thousand', async () => {
    const storage = open();
    const prefix = `suite/${randomUUID()}/`;
    const keys = Array.from({ length: 1005 }, (_, n) => `${prefix}${n % 3}/${n}.jpg`);
    await storage.put(freshKey(), randomBytes(1));
    for (let from = 0; from < keys.length; from += 50) {
      await Promise.all(keys.slice(from, from + 50).map((key) => storage.put(key, randomBytes(1))));
    }
    expect((await Array.fromAsync(storage.list(prefix))).sort()).toEqual(keys.sort());
    await Promise.all(keys.map((key) => storage.delete(key)));
  }, 60_000);

  it.each(['../up.jpg', 'a/../../up.jpg', '/root.jpg', 'a//b.jpg', ''])(
    'refuses the key %j',
    async (key) => {
      await expect(open().put(key, randomBytes(1))).rejects.toThrow('not a storage key');
      await expect(open().get(key)).rejects.toThrow('not a storage key');
    },
  );
}
