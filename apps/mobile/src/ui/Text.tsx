import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { signFamily, useColors, type ColorName } from './theme';

const sign = { fontFamily: signFamily, textTransform: 'uppercase', letterSpacing: 0.3 } as const;

const variants = StyleSheet.create({
  title: { ...sign, fontSize: 28, lineHeight: 32 },
  heading: { ...sign, fontSize: 21, lineHeight: 26 },
  /** The heading's type, for what is not a heading: a price, a button. */
  sign: { ...sign, fontSize: 19, lineHeight: 24 },
  body: { fontSize: 16, lineHeight: 23 },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  label: { fontSize: 14, lineHeight: 19, fontWeight: '600' },
  small: { fontSize: 14, lineHeight: 19 },
  caption: { fontSize: 12, lineHeight: 16 },
});

const base = StyleSheet.create({ text: { flexShrink: 1 }, centered: { textAlign: 'center' } });

interface Props extends TextProps {
  variant?: keyof typeof variants;
  color?: ColorName;
  center?: boolean;
  /** `title` and `heading` are announced as headings of level 2. The screen's own title is 1. */
  level?: 1 | 2 | 3;
}

export function Text({ variant = 'body', color = 'text', center, level, style, ...props }: Props) {
  const colors = useColors();
  const isHeading = level !== undefined || variant === 'title' || variant === 'heading';
  return (
    <NativeText
      {...(isHeading && { role: 'heading', 'aria-level': level ?? 2 })}
      style={[
        base.text,
        variants[variant],
        center && base.centered,
        { color: colors[color] },
        style,
      ]}
      {...props}
    />
  );
}
