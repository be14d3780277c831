import type { ReactElement } from 'react';

import { StepScreen } from '@/components/onboarding/StepScreen';
import { useOnboardingField } from '@/components/onboarding/useOnboardingField';
import { CoachingField, CommunicationField, SideField, StyleField } from '@/components/profile-fields';

export default function StyleStepScreen(): ReactElement {
  const style = useOnboardingField('style');
  const side = useOnboardingField('side');
  const coaching = useOnboardingField('coaching');
  const communication = useOnboardingField('communication');

  return (
    <StepScreen stepIndex={1}>
      <StyleField {...style} label={null} />
      <SideField {...side} />
      <CoachingField {...coaching} />
      <CommunicationField {...communication} />
    </StepScreen>
  );
}
