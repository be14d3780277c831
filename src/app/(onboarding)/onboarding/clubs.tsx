import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StepScreen } from '@/components/onboarding/StepScreen';
import { ClubsField, useProfileField } from '@/components/profile-fields';

export default function ClubsStepScreen(): ReactElement {
  const { t } = useTranslation(['onboarding', 'player']);
  const clubs = useProfileField('clubs');
  const position = useProfileField('position');
  const title = t('player:clubCount', { count: clubs.value.length });

  return (
    <StepScreen stepIndex={3} summary={{ title, caption: t('changeLater') }}>
      <ClubsField {...clubs} position={position.value} onPositionChange={position.onChange} />
    </StepScreen>
  );
}
