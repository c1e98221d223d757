import type { Thread } from '@swapshelf/contracts/messages';
import { isStanding } from '@swapshelf/contracts/offer-lifecycle';
import { offerTypesFor } from '@swapshelf/contracts/offer-terms';
import { useAdDetail } from '../../api/ad-detail';
import { ProposeButton } from '../../components/deal/ProposeButton';
import { Row } from '../../ui/Stack';

/** Lets a buyer go from asking to offering without the way back to the ad. */
export function ThreadProposals({ thread }: { thread: Thread }) {
  const { myRole, canWrite, latestOffer, copy } = thread;
  const mayOffer = myRole === 'buyer' && canWrite && !(latestOffer && isStanding(latestOffer));
  return mayOffer && copy.adId ? <Proposals adId={copy.adId} /> : null;
}

function Proposals({ adId }: { adId: string }) {
  const ad = useAdDetail(adId).data;
  if (ad?.status !== 'active') return null;
  return (
    <Row wrap>
      {offerTypesFor(ad).map((type) => (
        <ProposeButton key={type} ad={ad} type={type} variant="secondary" />
      ))}
    </Row>
  );
}
