import { adInput } from '@swapshelf/contracts/ad-input';
import { ApiError } from '../../api/api-error';
import { editAd, publishAd } from '../../api/my-ads';
import { readDraft, type Draft } from '../../components/ad-drafts/draft';
import { findDraft, updateDraft } from '../../components/ad-drafts/drafts';
import { finishUploads } from './photo-uploads';

async function send(asTapped: Draft) {
  // Uploads that have finished since the tap have added their ids.
  const draft = findDraft(asTapped.id) ?? asTapped;
  const input = adInput.parse(readDraft(draft).ad);
  if (draft.editId) return editAd(draft.editId, input);

  updateDraft(draft.id, { sent: true, kept: true });
  const ad = await publishAd(input, draft.id);
  // An earlier try may have arrived after all, and the draft may have been changed since.
  return draft.sent ? editAd(ad.id, input) : ad;
}

export async function publishDraft(draft: Draft) {
  await finishUploads(draft);
  try {
    return await send(draft);
  } catch (error) {
    if (!(error instanceof ApiError) || error.code !== 'photos.errors.gone') throw error;
    await finishUploads(draft, { again: true });
    return send(draft);
  }
}
