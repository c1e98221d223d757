import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { useMailBlock } from '../../api/mail-status';
import { useMe, useUpdateMe } from '../../api/me';
import { MailBlockNotice } from '../../components/MailBlockNotice';
import { Notice } from '../../ui/Notice';

/** Says why no e-mail would come, if that is so. */
export function AlertsOffNotice() {
  const { t } = useTranslation();
  const me = useMe().data;
  const updateMe = useUpdateMe();
  if (useMailBlock()) return <MailBlockNotice />;
  if (!me || me.emailAlerts) return null;
  return (
    <Notice
      icon={BellOff}
      message={t('wishlist.consent.off')}
      action={{
        label: t('wishlist.consent.turnOn'),
        onPress: () => updateMe.mutate({ emailAlerts: true }),
      }}
    />
  );
}
