import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StepScreen } from '@/components/onboarding/StepScreen';
import { AvailabilityField, useProfileField } from '@/components/profile-fields';

export default function AvailabilityStepScreen(): ReactElement {
  const { t } = useTranslation(['onboarding', 'player']);
  const availability = useProfileField('availability');
  const title = t('player:slotCount', { count: availability.value.length });

  return (
    <StepScreen stepIndex={2} summary={{ title, caption: t('changeLater') }}>
      <AvailabilityField {...availability} />
    </StepScreen>
  );
}
