import { router } from 'expo-router';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { useSaveProfile } from '@/api/profile';
import { BottomBar, Button, ErrorNotice, PageTitle, Screen } from '@/components/ui';
import { useDeviceTimeZone } from '@/i18n/useDateFormat';
import { convertFormToProfileInput, type ProfileForm } from '@/lib/profileForm';

import { StepHeader } from './StepHeader';
import { ONBOARDING_STEPS, type StepIndex } from './steps';

type StepScreenProps = {
  stepIndex: StepIndex;
  summary?: { title: string; caption: string };
  /** Scrolls to the end on becoming true, to show a field that an answer has added there. */
  shouldScrollToEnd?: boolean;
  children: ReactNode;
};

/** The frame of a step. Its button validates the step, then opens the next one or saves the profile. */
export function StepScreen({ stepIndex, summary, shouldScrollToEnd, children }: StepScreenProps): ReactElement {
  const { t } = useTranslation('onboarding');
  const form = useFormContext<ProfileForm>();
  const timeZone = useDeviceTimeZone();
  const saveProfile = useSaveProfile();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const step = ONBOARDING_STEPS[stepIndex];
  const nextStep = ONBOARDING_STEPS[stepIndex + 1];

  useEffect(() => {
    if (shouldScrollToEnd) scrollRef.current?.scrollToEnd();
  }, [shouldScrollToEnd]);

  // A deep link can skip a step, which leaves its fields invalid.
  const submitProfile = form.handleSubmit(
    (values) => saveProfile.mutate(convertFormToProfileInput(values, timeZone)),
    () => router.dismissTo(ONBOARDING_STEPS[0].path),
  );

  async function completeStep(): Promise<void> {
    Keyboard.dismiss();
    const isValid = await form.trigger(step.fields);
    if (!isValid) scrollRef.current?.scrollTo({ y: 0 });
    else if (nextStep) router.navigate(nextStep.path);
    else await submitProfile();
  }

  return (
    <Screen
      header={<StepHeader stepIndex={stepIndex} />}
      scrollRef={scrollRef}
      footer={
        <BottomBar summary={saveProfile.isError ? undefined : summary}>
          <ErrorNotice error={saveProfile.error} onRetry={completeStep} />
          <Button
            label={nextStep ? t('continue') : t('finish')}
            trailingIcon="arrow-forward"
            isLoading={saveProfile.isPending}
            onPress={completeStep}
          />
        </BottomBar>
      }
    >
      <PageTitle title={t(`steps.${step.name}.title`)} subtitle={t(`steps.${step.name}.subtitle`)} />
      {children}
    </Screen>
  );
}
