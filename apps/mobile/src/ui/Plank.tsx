import { View } from 'react-native';
import { makeStyles } from './theme';

export const PLANK_HEIGHT = 12;

/** The shelf that covers stand on, across the whole width of its parent. */
export function Plank({ top }: { top: number }) {
  return <View style={[useStyles().plank, { top: top - 4 }]} />;
}

const useStyles = makeStyles((colors) => ({
  plank: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: PLANK_HEIGHT + 4,
    backgroundColor: colors.shelf,
    borderTopWidth: 7,
    borderColor: colors.shelfTop,
  },
}));
