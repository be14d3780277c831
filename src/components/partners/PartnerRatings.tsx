import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PartnerDetail } from '@/api/partners';
import { Card, Row, SectionLabel, Stack, Stars, Tag, Text } from '@/components/ui';
import { useLocaleTag } from '@/i18n/useDateFormat';

type PartnerRatingsProps = { ratings: NonNullable<PartnerDetail['reputation']['ratings']> };

export function PartnerRatings({ ratings: { averageStars, count, tags } }: PartnerRatingsProps): ReactElement {
  const { t } = useTranslation(['partners', 'results']);
  const averageFormat = new Intl.NumberFormat(useLocaleTag(), { minimumFractionDigits: 1, maximumFractionDigits: 1 });

  return (
    <>
      <SectionLabel label={t('reputation.title')} />
      <Card>
        <Row gap="md">
          <Text variant="display">{averageFormat.format(averageStars)}</Text>
          <Stack flex gap="xxs">
            <Stars value={averageStars} />
            <Text variant="caption" color="textSecondary">
              {t('reputation.ratingCount', { count })}
            </Text>
          </Stack>
        </Row>
        {tags.length > 0 && (
          <Row wrap>
            {tags.map(({ tag, count: tagCount }) => (
              <Tag key={tag} icon="checkmark" label={`${t(`results:tags.${tag}`)} · ${tagCount}`} />
            ))}
          </Row>
        )}
      </Card>
    </>
  );
}
