import type { ReactElement } from 'react';

import { StepScreen } from '@/components/onboarding/StepScreen';
import { PlayFields } from '@/components/profile-fields';

export default function StyleStepScreen(): ReactElement {
  return (
    <StepScreen stepIndex={1}>
      <PlayFields />
    </StepScreen>
  );
}
