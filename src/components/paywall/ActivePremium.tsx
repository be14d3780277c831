import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSubscription } from '@/api/billing';
import { BottomBar, Button, navigateBack, Notice, Screen } from '@/components/ui';
import { useDateFormat } from '@/i18n/useDateFormat';

import { BenefitList } from './BenefitList';
import { PaywallHero } from './PaywallHero';
import { PaywallLinks } from './PaywallLinks';

export function ActivePremium(): ReactElement {
  const { t } = useTranslation(['paywall', 'common']);
  const { formatDateWithYear } = useDateFormat();
  const { data: status } = useSubscription();

  return (
    <Screen
      hero={<PaywallHero title={t('active.title')} message={t('active.message')} />}
      footer={
        <BottomBar>
          <Button label={t('common:actions.done')} onPress={navigateBack} />
          <PaywallLinks />
        </BottomBar>
      }
    >
      {status?.subscription && (
        <Notice
          tone="premium"
          icon="card"
          message={t('active.store', { date: formatDateWithYear(status.subscription.expiresAt) })}
        />
      )}
      {status?.grantingClubs.map((club) => (
        <Notice key={club.id} tone="club" icon="people" message={t('active.club', { club: club.name })} />
      ))}
      <BenefitList />
    </Screen>
  );
}
