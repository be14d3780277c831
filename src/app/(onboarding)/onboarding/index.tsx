import type { ReactElement } from 'react';

import { StepScreen } from '@/components/onboarding/StepScreen';
import { GenderField, LevelField, NameField, useProfileField } from '@/components/profile-fields';

export default function LevelStepScreen(): ReactElement {
  const displayName = useProfileField('displayName');
  const level = useProfileField('level');
  const genderPreference = useProfileField('genderPreference');

  return (
    <StepScreen stepIndex={0} shouldScrollToEnd={genderPreference.value.gender === 'woman'}>
      <NameField {...displayName} />
      <LevelField {...level} />
      <GenderField {...genderPreference} />
    </StepScreen>
  );
}
