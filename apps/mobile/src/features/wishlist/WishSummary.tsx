import type { Wish } from '@swapshelf/contracts/wishlist';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Cover } from '../../components/Cover';
import { Badge } from '../../ui/Badge';
import { ListRow } from '../../ui/ListRow';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { useWishLabels } from './wish-labels';

type Props = { wish: Wish } & Pick<ComponentProps<typeof ListRow>, 'href' | 'onPress'>;

export function WishSummary({ wish, ...link }: Props) {
  const { t } = useTranslation();
  const { terms, matches, lowestPrice } = useWishLabels(wish);
  const { title, coverUrl } = wish.game;
  return (
    <ListRow
      title={title}
      subtitle={terms}
      leading={<Cover title={title} platformId={wish.platformId} url={coverUrl} width={60} />}
      {...link}
    >
      <Row wrap style={styles.matches}>
        {wish.matchCount > 0 ? (
          <Text variant="sign" color="accent">
            {matches}
          </Text>
        ) : (
          <Badge label={t('wishlist.matches.none')} />
        )}
        {!!lowestPrice && <Badge tone="ticket" label={lowestPrice} />}
      </Row>
    </ListRow>
  );
}

const styles = StyleSheet.create({ matches: { marginTop: space.xs } });
