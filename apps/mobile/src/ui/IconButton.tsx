import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconShape } from './Icon';
import { MIN_TARGET, type ColorName } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

/** Lets the blue header turn the icon buttons inside it white. */
export const IconButtonInk = createContext<ColorName>('accent');

interface Props extends Omit<TouchableProps, 'children'> {
  icon: IconShape;
  label: string;
  color?: ColorName;
  filled?: boolean;
}

export function IconButton({ icon, label, color, filled, style, ...props }: Props) {
  const ink = use(IconButtonInk);
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...props}>
      <Icon icon={icon} size={24} color={color ?? ink} filled={filled} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: MIN_TARGET, height: MIN_TARGET, alignItems: 'center', justifyContent: 'center' },
});
