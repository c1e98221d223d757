import { sitePagePath, type SitePage } from '@swapshelf/contracts/accounts';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { absoluteUrl } from '../../platform/absolute-url';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { Panel } from '../../ui/Panel';

/** The operator's pages. They open beside the app, so that a half-filled form stays. */
export function SitePageRows({ title, pages }: { title?: string; pages: readonly SitePage[] }) {
  const { t, i18n } = useTranslation();
  const open = (page: SitePage) =>
    Linking.openURL(absoluteUrl(`${sitePagePath(page)}?lang=${i18n.language}`));

  return (
    <Panel title={title} divided>
      {pages.map((page) => (
        <ListRow
          key={page}
          title={t(`accounts.pages.${page}`)}
          trailing={<Icon icon={ExternalLink} size={18} color="muted" />}
          onPress={() => void open(page)}
        />
      ))}
    </Panel>
  );
}
