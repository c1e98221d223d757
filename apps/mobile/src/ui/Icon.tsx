import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { useColors, type ColorName } from './theme';

/** Import each from `lucide-react-native/icons/<name>`: the package's index holds all of them. */
export type IconShape = LucideIcon;

interface Props {
  icon: IconShape;
  size?: number;
  color?: ColorName;
  filled?: boolean;
}

export function Icon({ icon: Shape, size = 22, color = 'text', filled }: Props) {
  const ink = useColors()[color];
  return (
    <View aria-hidden>
      <Shape size={size} color={ink} fill={filled ? ink : 'none'} />
    </View>
  );
}
