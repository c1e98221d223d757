import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, expect, it } from 'vitest';
import { createFolderStorage } from './folder-storage.ts';
import { behavesAsStorage } from './storage.suite.ts';

const root = mkdtempSync(path.join(tmpdir(), 'swapshelf-storage-'));
afterAll(() => rmSync(root, { recursive: true }));

behavesAsStorage(() => createFolderStorage(root));

it('is empty before its folder exists', async () => {
  expect(await Array.fromAsync(createFolderStorage(path.join(root, 'new')).list())).toEqual([]);
});
