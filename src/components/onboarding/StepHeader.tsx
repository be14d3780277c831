import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BackButton, Row, Text } from '@/components/ui';
import { colors, radii, sizes, spacing } from '@/theme';

import { SignOutButton } from './SignOutButton';
import { ONBOARDING_STEPS, type StepIndex } from './steps';

export function StepHeader({ stepIndex }: { stepIndex: StepIndex }): ReactElement {
  const { t } = useTranslation('onboarding');

  return (
    <Row gap="md" style={styles.header}>
      {stepIndex === 0 ? <SignOutButton /> : <BackButton />}
      <Row flex gap="xs">
        {ONBOARDING_STEPS.map((step, index) => (
          <View key={step.name} style={[styles.segment, index <= stepIndex && styles.reachedSegment]} />
        ))}
      </Row>
      <Text variant="captionStrong" color="textSecondary">
        {t('progress', { step: stepIndex + 1, total: ONBOARDING_STEPS.length })}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  segment: { flex: 1, height: sizes.bar, borderRadius: radii.pill, backgroundColor: colors.borderStrong },
  reachedSegment: { backgroundColor: colors.primary },
});
