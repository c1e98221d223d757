import type { Me } from '@swapshelf/contracts/accounts';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/format';
import { Badge } from '../../ui/Badge';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { makeStyles, radius, space } from '../../ui/theme';

/** Drawn like a rental store's membership card. */
export function MemberCard({ me }: { me: Me }) {
  const { t } = useTranslation();
  const { date } = useFormat();
  const styles = useStyles();
  return (
    <Stack gap="xs" style={styles.card}>
      <Text variant="title" color="ticket">
        {me.displayName}
      </Text>
      <Text color="onSign">{me.email}</Text>
      <Text variant="small" color="onSign">
        {t('accounts.account.memberSince', { date: date(me.createdAt) })}
      </Text>
      {me.role === 'moderator' && <Badge tone="ticket" label={t('accounts.account.moderator')} />}
    </Stack>
  );
}

const useStyles = makeStyles((colors) => ({
  card: {
    padding: space.lg,
    borderRadius: radius.sm,
    borderLeftWidth: space.md,
    borderLeftColor: colors.ticket,
    backgroundColor: colors.sign,
  },
}));
