import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StepScreen } from '@/components/onboarding/StepScreen';
import { AvailabilityField, useProfileField } from '@/components/profile-fields';

export default function AvailabilityStepScreen(): ReactElement {
  const { t } = useTranslation(['onboarding', 'player']);
  const availability = useProfileField('availability');
  const count = availability.value.length;
  const summary = { title: t('player:slotCount', { count }), caption: t(count > 0 ? 'changeLater' : 'pickOne') };

  return (
    <StepScreen stepIndex={2} summary={summary}>
      <AvailabilityField {...availability} />
    </StepScreen>
  );
}
