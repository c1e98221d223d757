import Info from 'lucide-react-native/icons/info';
import { StyleSheet } from 'react-native';
import { Button } from './Button';
import { Icon, type IconShape } from './Icon';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { radius, space, tones, useColors, type Tone } from './theme';

interface Props {
  message: string;
  title?: string;
  tone?: Exclude<Tone, 'ticket'>;
  icon?: IconShape;
  action?: { label: string; onPress: () => void };
}

/** A sentence that stays on the screen: a warning, a failed save, what happens next. */
export function Notice({ message, title, tone = 'accent', icon = Info, action }: Props) {
  const { ground, ink } = tones[tone];
  const backgroundColor = useColors()[ground];
  return (
    <Row
      role={tone === 'danger' ? 'alert' : 'status'}
      align="flex-start"
      style={[styles.notice, { backgroundColor }]}
    >
      <Icon icon={icon} size={19} color={ink} />
      <Stack gap="xs" align="flex-start" grow>
        {!!title && <Text variant="label">{title}</Text>}
        <Text variant="small">{message}</Text>
        {action && <Button variant="secondary" compact {...action} style={styles.action} />}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: space.md, borderRadius: radius.sm },
  action: { marginTop: space.xs },
});
