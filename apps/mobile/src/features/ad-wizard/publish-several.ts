import { adInput } from '@swapshelf/contracts/ad-input';
import { editAd, publishAds } from '../../api/my-ads';
import { readDraft, type Draft } from '../../components/ad-drafts/draft';
import { useSeveral } from '../../components/ad-drafts/drafts';

/** A change makes a new draft object, so one that is in here is still as it was first sent. */
const asFirstSent = new WeakSet<Draft>();

function markSent(draft: Draft) {
  if (draft.sent) return draft;
  const sent = { ...draft, sent: true };
  asFirstSent.add(sent);
  return sent;
}

const inputOf = (draft: Draft) => adInput.parse(readDraft(draft).ad);

export async function publishSeveral(asTapped: Draft[]) {
  const drafts = asTapped.map(markSent);
  useSeveral.setState({ drafts });
  const { items } = await publishAds(
    drafts.map((draft) => ({ ...inputOf(draft), idempotencyKey: draft.id })),
  );
  // An earlier try may have arrived after all, and its key then returns the ad as it was.
  for (const [position, ad] of items.entries()) {
    const draft = drafts[position];
    if (draft && !asFirstSent.has(draft)) await editAd(ad.id, inputOf(draft));
  }
}
