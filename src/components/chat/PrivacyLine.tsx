import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconText } from '@/components/ui';

export function PrivacyLine(): ReactElement {
  const { t } = useTranslation('chat');
  return <IconText isCentered icon="lock-closed" text={t('privacy')} color="textSecondary" iconColor="textSecondary" />;
}
