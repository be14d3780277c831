import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useInviteAllowance } from '@/api/invites';
import { useMe } from '@/api/me';
import { Tag } from '@/components/ui';

export function InviteAllowanceTag(): ReactElement | null {
  const { t } = useTranslation('today');
  const isPremium = useMe().data?.plan === 'premium';
  const allowance = useInviteAllowance();

  if (isPremium) {
    return (
      <View accessible role="status" aria-label={t('allowance.unlimitedLabel')}>
        <Tag tone="premium" icon="infinite" label={t('allowance.unlimited')} />
      </View>
    );
  }
  if (!allowance) return null;
  const counts = { remaining: allowance.remainingCount, limit: allowance.limit };
  return (
    <View accessible role="status" aria-label={t('allowance.remainingLabel', counts)}>
      <Tag
        tone={counts.remaining > 0 ? 'primary' : 'danger'}
        icon="paper-plane"
        label={t('allowance.remaining', counts)}
      />
    </View>
  );
}
