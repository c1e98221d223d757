import type { AdCard } from '@swapshelf/contracts/ads';
import type { ReactNode } from 'react';
import { go } from '../navigation/go';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { useAdLabels } from './ad-labels';
import { Cover } from './Cover';

interface Props {
  ad: AdCard;
  children?: ReactNode;
}

/** An ad in one line of a list, leading to its page. */
export function AdRow({ ad, children }: Props) {
  const labels = useAdLabels();
  return (
    <ListRow
      title={ad.title}
      subtitle={labels.copy(ad)}
      leading={
        <Cover
          title={ad.title}
          platformId={ad.platformId}
          url={ad.coverUrl ?? ad.thumbnailUrl}
          width={56}
        />
      }
      href={`/ads/${ad.id}`}
      onPress={() => go('Ad', { id: ad.id })}
    >
      <Text variant="sign" color="accent">
        {labels.price(ad)}
      </Text>
      {children}
    </ListRow>
  );
}
