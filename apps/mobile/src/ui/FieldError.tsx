import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

export function FieldError({ message, id }: { message?: string; id?: string }) {
  if (!message) return null;
  return (
    <Row gap="xs" align="flex-start">
      <Icon icon={CircleAlert} size={18} color="danger" />
      <Text id={id} role="alert" aria-live="polite" variant="label" color="danger">
        {message}
      </Text>
    </Row>
  );
}
