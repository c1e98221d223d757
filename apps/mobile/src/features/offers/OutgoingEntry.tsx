import { useTranslation } from 'react-i18next';
import { discardMessage, retryMessage } from '../../api/outbox';
import type { OutgoingMessage } from '../../api/unsent';
import { useOnline } from '../../platform/use-online';
import { Button } from '../../ui/Button';
import { FieldError } from '../../ui/FieldError';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { toast } from '../../ui/toast';
import { Bubble } from './Bubble';

/** A message that is on the device and has not reached the server yet. */
export function OutgoingEntry({ message }: { message: OutgoingMessage }) {
  const { t } = useTranslation();
  const waiting = useOnline() ? 'sending' : 'waiting';

  async function discard() {
    toast(t('messages.outbox.discarded'), { undo: await discardMessage(message) });
  }

  return (
    <Bubble
      mine
      speaker={t('messages.me')}
      note={t(`messages.outbox.${message.refusal ? 'failed' : waiting}`)}
    >
      <Text selectable>{message.body}</Text>
      <FieldError message={message.refusal} />
      {!!message.refusal && (
        <Row wrap>
          <Button
            variant="plain"
            label={t('ui.retry')}
            onPress={() => void retryMessage(message)}
          />
          <Button
            variant="plain"
            label={t('messages.outbox.discard')}
            onPress={() => void discard()}
          />
        </Row>
      )}
    </Bubble>
  );
}
