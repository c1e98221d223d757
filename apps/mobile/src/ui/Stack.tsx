import { View, type ViewProps, type ViewStyle } from 'react-native';
import { space } from './theme';

interface Props extends ViewProps {
  gap?: keyof typeof space | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

export function Stack({ gap = 'md', align, justify, grow, style, ...props }: Props) {
  const layout: ViewStyle = {
    gap: gap === 'none' ? 0 : space[gap],
    alignItems: align,
    justifyContent: justify,
    ...(grow && { flex: 1, minWidth: 0 }),
  };
  return <View style={[layout, style]} {...props} />;
}

export function Row({ wrap, style, ...props }: Props & { wrap?: boolean }) {
  const direction: ViewStyle = { flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' };
  return <Stack gap="sm" align="center" style={[direction, style]} {...props} />;
}
