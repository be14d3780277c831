import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { refreshPortal, type ClubRequest } from '@/api/portal';
import { Card, HeroCard, ListRow, Row, RowGroup, Screen, SectionLabel, Tag, Text } from '@/components/ui';
import { useDateFormat } from '@/i18n/useDateFormat';

export function ClubRequestStatus({ request }: { request: ClubRequest }): ReactElement {
  const { t } = useTranslation('portal');
  const { formatDateTime } = useDateFormat();

  return (
    <Screen title={t('title')} onRefresh={refreshPortal}>
      <HeroCard>
        <Row>
          <Tag label={t('status.tag')} tone="highlight" icon="time" />
        </Row>
        <Text role="heading" variant="heading" color="onPrimary">
          {request.clubName}
        </Text>
        <Text color="onPrimarySecondary">{request.city}</Text>
      </HeroCard>
      <RowGroup>
        <ListRow icon="checkmark" tone="solid" title={t('status.sent')} subtitle={formatDateTime(request.createdAt)} />
        <ListRow icon="search" tone="premium" title={t('status.review')} subtitle={t('status.reviewHint')} />
        <ListRow icon="business" tone="neutral" title={t('status.opening')} subtitle={t('status.openingHint')} />
      </RowGroup>
      {request.message !== '' && (
        <>
          <SectionLabel label={t('status.message')} />
          <Card>
            <Text>{request.message}</Text>
          </Card>
        </>
      )}
    </Screen>
  );
}
