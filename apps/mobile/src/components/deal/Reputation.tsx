import type { MemberPage } from '@swapshelf/contracts/ratings';
import { useTranslation } from 'react-i18next';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { Stars } from './Stars';

interface Props {
  member: MemberPage;
  variant: 'strong' | 'small';
}

/** A member's average rating, in stars and in words. */
export function Reputation({ member: { averageStars, ratingCount }, variant }: Props) {
  const { t } = useTranslation();
  return (
    <Row wrap>
      {averageStars !== null && <Stars value={averageStars} />}
      <Text variant={variant}>
        {averageStars === null
          ? t('members.unrated')
          : t('members.summary', { average: averageStars, count: ratingCount })}
      </Text>
    </Row>
  );
}
