import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import { Plank } from '../ui/Plank';
import { space, useIsCramped } from '../ui/theme';
import { COVER_RATIO } from './Cover';

const FOUR_COLUMNS_FROM = 600;

/** One, two or four columns, so that eight cards always fill their rows before a banner. */
export function useShelfLayout(expectedWidth?: number) {
  const windowWidth = useWindowDimensions().width;
  const [measured, setMeasured] = useState<number>();
  const width = measured ?? expectedWidth ?? windowWidth;
  const fewest = useIsCramped() ? 1 : 2;
  const columns = width < FOUR_COLUMNS_FROM ? fewest : 4;
  return {
    width,
    columns,
    cardWidth: Math.floor((width - (columns + 1) * space.lg) / columns),
    onLayout: ({ nativeEvent }: LayoutChangeEvent) => setMeasured(nativeEvent.layout.width),
  };
}

export const inRows = <Item,>(items: Item[], columns: number) =>
  Array.from({ length: Math.ceil(items.length / columns) }, (_, row) =>
    items.slice(row * columns, (row + 1) * columns),
  );

export function ShelfRow({ cardWidth, children }: { cardWidth: number; children: ReactNode }) {
  return (
    <View style={styles.row}>
      <Plank top={space.md + cardWidth / COVER_RATIO} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.lg, padding: space.lg, paddingTop: space.md },
});
