export interface StoredDraft {
  id: string;
  /** JSON. */
  payload: string;
  savedAt: string;
}

/** Unfinished ads and their photos, kept on this device. Writes take effect in the order made. */
export interface DraftStore {
  list(): Promise<StoredDraft[]>;
  save(draft: StoredDraft): Promise<void>;
  /** Takes the draft's photos with it. */
  remove(draftId: string): Promise<void>;
  savePhoto(draftId: string, key: string, jpegBase64: string): Promise<void>;
  readPhoto(draftId: string, key: string): Promise<string | null>;
  clear(): Promise<void>;
}
