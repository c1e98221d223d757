import { StyleSheet, View } from 'react-native';
import { space } from '../ui/theme';
import { AdCard, type ShelvedAd } from './AdCard';
import { inRows, ShelfRow, useShelfLayout } from './ShelfRow';

/** A few ads on shelves, from edge to edge of a scrolling screen. */
export function AdShelfGrid({ ads }: { ads: ShelvedAd[] }) {
  const { columns, cardWidth, onLayout } = useShelfLayout();
  return (
    <View onLayout={onLayout} style={styles.grid}>
      {inRows(ads, columns).map((row) => (
        <ShelfRow key={row[0]?.id} cardWidth={cardWidth}>
          {row.map((ad) => (
            <AdCard key={ad.id} ad={ad} width={cardWidth} />
          ))}
        </ShelfRow>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ grid: { marginHorizontal: -space.lg } });
