import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import type { KeyValueStore } from './storage';

/** Some iOS versions refuse values past 2048 bytes, and a Cognito token can be longer. */
const CHUNK = /[^]{1,1800}/gu;

const chunkKeys = async (key: string) =>
  Array.from({ length: Number(await getItemAsync(key)) }, (_, index) => `${key}.${index}`);

/** The keychain or keystore. Keys may hold letters, digits, `.`, `-` and `_`. */
export const secureStorage: KeyValueStore = {
  async getItem(key) {
    const chunks = await Promise.all((await chunkKeys(key)).map((name) => getItemAsync(name)));
    return chunks.length === 0 || chunks.includes(null) ? null : chunks.join('');
  },
  async setItem(key, value) {
    const chunks = value.match(CHUNK) ?? [''];
    const leftOver = (await chunkKeys(key)).slice(chunks.length);
    await Promise.all(chunks.map((chunk, index) => setItemAsync(`${key}.${index}`, chunk)));
    await setItemAsync(key, String(chunks.length));
    await Promise.all(leftOver.map((name) => deleteItemAsync(name)));
  },
  async removeItem(key) {
    await Promise.all([key, ...(await chunkKeys(key))].map((name) => deleteItemAsync(name)));
  },
};
