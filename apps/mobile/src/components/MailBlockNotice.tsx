import MailX from 'lucide-react-native/icons/mail-x';
import { useTranslation } from 'react-i18next';
import { useMailBlock, useUnblockMail } from '../api/mail-status';
import { useMe } from '../api/me';
import { useFormat } from '../i18n/format';
import { Notice } from '../ui/Notice';
import { toast } from '../ui/toast';

/** Tells a member that their address bounces or has complained. Otherwise it draws nothing. */
export function MailBlockNotice() {
  const { t } = useTranslation();
  const format = useFormat();
  const block = useMailBlock();
  const email = useMe().data?.email;
  const unblock = useUnblockMail(() => toast(t('notifications.block.lifted')));
  if (!block || !email) return null;
  return (
    <Notice
      tone="warning"
      icon={MailX}
      title={t(`notifications.block.${block.cause}.title`)}
      message={t(`notifications.block.${block.cause}.message`, {
        email,
        date: format.date(block.since),
      })}
      action={{ label: t('notifications.block.lift'), onPress: () => unblock.mutate() }}
    />
  );
}
