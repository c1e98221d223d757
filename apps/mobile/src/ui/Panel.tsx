import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { Stack } from './Stack';
import { Text } from './Text';
import { makeStyles, radius, space } from './theme';

interface Props {
  title?: string;
  /** Draws a line between the children, for a group of rows. */
  divided?: boolean;
  children: ReactNode;
}

/** A surface that groups content, with an optional heading above it. */
export function Panel({ title, divided, children }: Props) {
  const styles = useStyles();
  return (
    <Stack gap="sm">
      {!!title && <Text variant="heading">{title}</Text>}
      <View style={[styles.panel, !divided && styles.padded]}>
        {divided
          ? Children.toArray(children).map((child, index) => (
              <View key={index} style={index > 0 && styles.divider}>
                {child}
              </View>
            ))
          : children}
      </View>
    </Stack>
  );
}

const useStyles = makeStyles((colors) => ({
  panel: {
    paddingHorizontal: space.lg,
    backgroundColor: colors.surface,
    borderRadius: radius.sm,
    borderWidth: 1,
    borderColor: colors.line,
  },
  padded: { paddingVertical: space.lg, gap: space.md },
  divider: { borderTopWidth: 1, borderColor: colors.line },
}));
