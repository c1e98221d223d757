import { StyleSheet, View } from 'react-native';
import { Icon, type IconShape } from './Icon';
import { Text } from './Text';
import { radius, space, tones, useColors, type Tone } from './theme';

const LARGEST_COUNT = 99;

export function Badge({
  label,
  tone = 'neutral',
  icon,
}: {
  label: string;
  tone?: Tone;
  icon?: IconShape;
}) {
  const { ground, ink } = tones[tone];
  const backgroundColor = useColors()[ground];
  return (
    <View style={styles.badge}>
      <View style={[StyleSheet.absoluteFill, styles.slant, { backgroundColor }]} />
      {icon && <Icon icon={icon} size={13} color={ink} />}
      <Text variant="sign" color={ink} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

/** How many things are waiting. Draws nothing for none. */
export function CountBadge({ count }: { count?: number }) {
  const backgroundColor = useColors().ticket;
  if (!count) return null;
  return (
    <View style={[styles.count, { backgroundColor }]}>
      <Text variant="caption" color="onTicket" maxFontSizeMultiplier={1.3} style={styles.number}>
        {count > LARGEST_COUNT ? `${LARGEST_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
  },
  slant: { transform: [{ skewX: '-10deg' }], borderRadius: 2 },
  label: { fontSize: 14, lineHeight: 18 },
  count: {
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: 5,
    paddingVertical: 2,
    borderRadius: radius.round,
  },
  number: { fontWeight: '700' },
});
