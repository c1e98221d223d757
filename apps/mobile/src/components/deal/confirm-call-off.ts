import { i18n } from '../../i18n/i18n';
import { confirm } from '../../ui/confirm';

export const confirmCallOff = () =>
  confirm({
    title: i18n.t('offers.deal.callOffTitle'),
    message: i18n.t('offers.deal.callOffBody'),
    confirmLabel: i18n.t('offers.deal.callOffConfirm'),
    cancelLabel: i18n.t('offers.deal.keep'),
    danger: true,
  });
