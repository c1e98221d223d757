import Trash from 'lucide-react-native/icons/trash';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, PanResponder, Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { makeStyles, radius, space } from '../../ui/theme';
import { useReducedMotion } from '../../ui/use-reduced-motion';

const STARTS_AFTER = 12;
const REMOVES_AFTER = 110;

// Leaves vertical scrolling to the browser, which would otherwise take the whole gesture.
const webGesture = Platform.select({
  web: { touchAction: 'pan-y', userSelect: 'none' } as ViewStyle,
});

/** The swipe is a shortcut: its content must offer a button that does the same. */
export function SwipeToRemove({
  onRemove,
  children,
}: {
  onRemove: () => void;
  children: ReactNode;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const duration = useReducedMotion() ? 0 : 150;
  const [offset] = useState(() => new Animated.Value(0));
  const [isSwiping, setSwiping] = useState(false);

  const { panHandlers } = useMemo(() => {
    const slideBack = () =>
      Animated.timing(offset, {
        toValue: 0,
        duration,
        useNativeDriver: Platform.OS !== 'web',
      }).start(() => setSwiping(false));
    return PanResponder.create({
      onMoveShouldSetPanResponderCapture: (_, { dx, dy }) =>
        dx < -STARTS_AFTER && -dx > 2 * Math.abs(dy),
      onPanResponderGrant: () => setSwiping(true),
      onPanResponderMove: (_, { dx }) => offset.setValue(Math.min(0, dx)),
      onPanResponderTerminationRequest: () => false,
      onPanResponderTerminate: slideBack,
      onPanResponderRelease(_, { dx }) {
        if (dx < -REMOVES_AFTER) onRemove();
        slideBack();
      },
    });
  }, [offset, duration, onRemove]);

  return (
    <View style={styles.frame}>
      {isSwiping && (
        <Row aria-hidden justify="flex-end" style={[StyleSheet.absoluteFill, styles.behind]}>
          <Icon icon={Trash} color="danger" />
          <Text variant="sign" color="danger">
            {t('wishlist.row.remove')}
          </Text>
        </Row>
      )}
      <Animated.View {...panHandlers} style={[webGesture, { transform: [{ translateX: offset }] }]}>
        {children}
      </Animated.View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  frame: { borderRadius: radius.sm, overflow: 'hidden' },
  behind: { paddingHorizontal: space.lg, backgroundColor: colors.dangerSoft },
}));
