import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '@/api/errors';
import { usePartner } from '@/api/partners';
import { useSuggestions } from '@/api/suggestions';
import { PartnerFallback } from '@/components/partners/PartnerFallback';
import { PartnerProfile } from '@/components/partners/PartnerProfile';
import { EmptyState, navigateBack, Screen } from '@/components/ui';

export default function PartnerScreen(): ReactElement {
  const { t } = useTranslation('partners');
  const { id, invite } = useLocalSearchParams<{ id: string; invite?: string }>();
  const query = usePartner(id);
  // A suggested partner is drawn from Today's own data, so the screen opens at once and cannot disagree with the card.
  const card = useSuggestions().data?.suggestions.find(({ partner }) => partner.id === id) ?? query.data;

  if (getErrorCode(query.error) === 'not_found') {
    return (
      <Screen>
        <EmptyState
          icon="person-remove"
          tone="neutral"
          title={t('unavailable.title')}
          message={t('unavailable.message')}
          action={{ label: t('unavailable.action'), onPress: navigateBack }}
        />
      </Screen>
    );
  }
  if (card) return <PartnerProfile card={card} detail={query.data} startsWithInvite={invite === '1'} />;
  return <PartnerFallback query={query} />;
}
