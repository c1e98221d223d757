import { MAX_PHOTOS_PER_AD } from '@swapshelf/contracts/photos';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { findDraft, updateDraft } from '../../components/ad-drafts/drafts';
import { draftStore } from '../../platform/draft-store';
import {
  pickPhotos,
  takeInterruptedPhotos,
  toJpegBase64,
  type PhotoSource,
} from '../../platform/photo-picker';
import { uuid } from '../../platform/uuid';

type Setback = 'cameraDenied' | 'unreadable' | 'tooMany' | 'notStored' | 'unavailable';

const roomIn = (draftId: string) => MAX_PHOTOS_PER_AD - (findDraft(draftId)?.photos.length ?? 0);

async function addPhoto(draftId: string, uri: string): Promise<Setback | undefined> {
  if (roomIn(draftId) <= 0) return 'tooMany';
  const base64 = await toJpegBase64(uri).catch(() => null);
  if (!base64) return 'unreadable';
  const key = uuid();
  try {
    await draftStore.savePhoto(draftId, key, base64);
  } catch {
    return 'notStored';
  }
  updateDraft(draftId, ({ photos }) => ({
    photos: [...photos, { key, local: true, uploaded: null }],
    kept: true,
  }));
  return undefined;
}

export function useAddPhotos(draftId: string) {
  const { mutate, isPending, data } = useMutation({
    // One at a time: a decoded camera picture takes a great deal of memory.
    async mutationFn(uris: string[] | Setback) {
      if (typeof uris === 'string') return uris;
      let setback: Setback | undefined;
      for (const uri of uris) setback = (await addPhoto(draftId, uri)) ?? setback;
      return setback;
    },
  });

  useEffect(() => {
    void takeInterruptedPhotos().then((uris) => uris.length > 0 && mutate(uris));
  }, [mutate]);

  return {
    add: (source: PhotoSource) =>
      void pickPhotos(source, roomIn(draftId)).then(mutate, () => mutate('unavailable')),
    isAdding: isPending,
    setback: data,
  };
}
