import { useMutation } from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';
import { signOut } from '../../api/session';
import { Button } from '../../ui/Button';
import { confirm } from '../../ui/confirm';

export function SignOutButton() {
  const { t } = useTranslation();
  const { mutate, isPending } = useMutation({ mutationFn: signOut });

  async function ask() {
    const isSure = await confirm({
      title: t('accounts.account.signOutQuestion'),
      message: t('accounts.account.signOutWarning'),
      confirmLabel: t('accounts.account.signOut'),
    });
    if (isSure) mutate();
  }

  return (
    <Button
      variant="secondary"
      icon={LogOut}
      label={t('accounts.account.signOut')}
      loading={isPending}
      onPress={() => void ask()}
    />
  );
}
