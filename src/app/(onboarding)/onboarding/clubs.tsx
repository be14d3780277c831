import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StepScreen } from '@/components/onboarding/StepScreen';
import { ClubsField, useProfileField } from '@/components/profile-fields';

export default function ClubsStepScreen(): ReactElement {
  const { t } = useTranslation(['onboarding', 'player']);
  const clubs = useProfileField('clubs');
  const position = useProfileField('position');
  const count = clubs.value.length;
  const summary = { title: t('player:clubCount', { count }), caption: t(count > 0 ? 'changeLater' : 'pickOne') };

  return (
    <StepScreen stepIndex={3} summary={summary}>
      <ClubsField {...clubs} position={position.value} onPositionChange={position.onChange} />
    </StepScreen>
  );
}
