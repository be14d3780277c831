import type { ReactElement } from 'react';

import { StepScreen } from '@/components/onboarding/StepScreen';
import { useOnboardingField } from '@/components/onboarding/useOnboardingField';
import { GenderField, LevelField, NameField } from '@/components/profile-fields';

export default function LevelStepScreen(): ReactElement {
  const displayName = useOnboardingField('displayName');
  const level = useOnboardingField('level');
  const genderPreference = useOnboardingField('genderPreference');

  return (
    <StepScreen stepIndex={0}>
      <NameField {...displayName} />
      <LevelField {...level} />
      <GenderField {...genderPreference} />
    </StepScreen>
  );
}
