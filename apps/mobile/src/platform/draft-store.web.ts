import { clear, createStore, del, get, set, values } from 'idb-keyval';
import type { DraftStore, StoredDraft } from './draft-store.types';

// IndexedDB, because expo-sqlite fails in a second tab and on plain http.
const drafts = createStore('swapshelf-drafts', 'drafts');
const photos = createStore('swapshelf-draft-photos', 'photos');

export const draftStore: DraftStore = {
  list: () => values<StoredDraft>(drafts),

  save: (draft) => set(draft.id, draft, drafts),

  async remove(draftId) {
    await del(draftId, drafts);
    // An array sorts after every string, so this range spans all of the draft's photos.
    await photos('readwrite', (store) => store.delete(IDBKeyRange.bound([draftId], [draftId, []])));
  },

  savePhoto: (draftId, key, jpegBase64) => set([draftId, key], jpegBase64, photos),

  readPhoto: async (draftId, key) => (await get<string>([draftId, key], photos)) ?? null,

  async clear() {
    await Promise.all([clear(drafts), clear(photos)]);
  },
};
