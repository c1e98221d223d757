import Pencil from 'lucide-react-native/icons/pencil';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWish, useWishMatches } from '../../api/wishlist';
import { AdShelves } from '../../components/AdShelves';
import { WishSheet } from '../../components/wish/WishSheet';
import { go, goBack } from '../../navigation/go';
import type { ScreenProps } from '../../navigation/screens';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Panel } from '../../ui/Panel';
import { StaleNotice } from '../../ui/QueryState';
import { Screen } from '../../ui/Screen';
import { Row } from '../../ui/Stack';
import { WishSummary } from './WishSummary';

/** One wish and the ads that match it now, cheapest first. */
export function WishScreen({ params }: ScreenProps<'Wish'>) {
  const { t } = useTranslation();
  const wish = useWish(params.id).data;
  const matches = useWishMatches(params.id);
  const [isEditing, setEditing] = useState(false);

  return (
    <Screen title={t('wishlist.matches.title')} scroll={false} width="wide">
      <AdShelves
        query={matches}
        header={
          <>
            <StaleNotice query={matches} />
            {wish && (
              <Panel divided>
                <WishSummary wish={wish} />
                <Row wrap justify="space-between">
                  <Button
                    variant="plain"
                    icon={Pencil}
                    label={t('wishlist.sheet.editTitle')}
                    onPress={() => setEditing(true)}
                  />
                  <Button
                    variant="plain"
                    label={t('wishlist.matches.aboutGame')}
                    href={`/games/${wish.gameId}`}
                    onPress={() => go('Game', { id: wish.gameId })}
                  />
                </Row>
              </Panel>
            )}
          </>
        }
        empty={
          <EmptyState
            icon={SearchX}
            title={t('wishlist.matches.emptyTitle')}
            message={t('wishlist.matches.emptyMessage')}
          />
        }
      />
      {wish && isEditing && (
        <WishSheet
          subject={{ ...wish, wish }}
          onClose={() => setEditing(false)}
          onRemoved={goBack}
        />
      )}
    </Screen>
  );
}
