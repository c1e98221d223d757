import type { PaidPrices } from '@swapshelf/contracts/prices';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../i18n/format';
import { Text } from '../../ui/Text';
import { makeStyles, space } from '../../ui/theme';

const TALLEST_BAR = 56;
const MAX_TEXT_SCALE = 1.2;

/** How many sales fell into each price band. The band with the middle price stands out. */
export function PaidChart({ paid: { bars, medianCents } }: { paid: PaidPrices }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const styles = useStyles();
  const most = Math.max(...bars.map((bar) => bar.count));
  const spoken = bars
    .filter((bar) => bar.count > 0)
    .map(({ fromCents, toCents, count }) =>
      t('prices.chartBar', { from: money(fromCents), to: money(toCents), count }),
    );

  return (
    <View
      accessible
      role="img"
      aria-label={t('prices.chart', { bars: spoken.join(' ') })}
      style={styles.chart}
    >
      {bars.map(({ fromCents, toCents, count }) => (
        <View key={fromCents} style={styles.column}>
          <Text variant="caption" color="muted" center maxFontSizeMultiplier={MAX_TEXT_SCALE}>
            {count || ' '}
          </Text>
          <View
            style={[
              styles.bar,
              { height: (count / most) * TALLEST_BAR },
              count > 0 && fromCents <= medianCents && medianCents < toCents && styles.middleBar,
            ]}
          />
          <View style={styles.axis}>
            <Text variant="caption" color="muted" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
              {money(fromCents)}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  chart: { flexDirection: 'row', alignItems: 'flex-end' },
  column: { flex: 1 },
  bar: {
    marginHorizontal: 2,
    borderTopLeftRadius: 2,
    borderTopRightRadius: 2,
    backgroundColor: colors.accent,
  },
  middleBar: { backgroundColor: colors.ticket, borderWidth: 1.5, borderColor: colors.accent },
  axis: {
    paddingTop: 2,
    paddingLeft: space.xs / 2,
    borderTopWidth: 3,
    borderLeftWidth: 1,
    borderTopColor: colors.shelf,
    borderLeftColor: colors.outline,
  },
}));
