import { useMutation } from '@tanstack/react-query';
import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { useSiteConfig } from '../api/site-config';
import { serverUrl } from '../platform/server-url';
import { shareLink } from '../platform/share';
import { IconButton } from '../ui/IconButton';
import { toast } from '../ui/toast';

/** Shares a page of this site by its public address. */
export function ShareButton({ title, path }: { title: string; path: string }) {
  const { t } = useTranslation();
  const site = useSiteConfig()?.publicUrl ?? serverUrl;
  const { mutate } = useMutation({
    mutationFn: () => shareLink(title, new URL(path, site).href),
    onSuccess: (outcome) => outcome === 'copied' && toast(t('ui.linkCopied')),
  });
  return <IconButton icon={Share2} label={t('adDetail.share')} onPress={() => mutate()} />;
}
