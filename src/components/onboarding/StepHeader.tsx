import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SignOutSheet } from '@/components/auth/SignOutSheet';
import { BackButton, IconButton, Row, Text } from '@/components/ui';
import { colors, radii, sizes, spacing } from '@/theme';

import { ONBOARDING_STEPS, type StepIndex } from './steps';

export function StepHeader({ stepIndex }: { stepIndex: StepIndex }): ReactElement {
  const { t } = useTranslation(['onboarding', 'common']);
  const [isSignOutVisible, setIsSignOutVisible] = useState(false);

  return (
    <Row gap="md" style={styles.header}>
      {stepIndex === 0 ? (
        <IconButton icon="close" label={t('common:actions.signOut')} onPress={() => setIsSignOutVisible(true)} />
      ) : (
        <BackButton />
      )}
      <Row flex gap="xs">
        {ONBOARDING_STEPS.map((step, index) => (
          <View key={step.name} style={[styles.segment, index <= stepIndex && styles.reachedSegment]} />
        ))}
      </Row>
      <Text variant="captionStrong" color="textSecondary">
        {t('progress', { step: stepIndex + 1, total: ONBOARDING_STEPS.length })}
      </Text>
      <SignOutSheet
        isVisible={isSignOutVisible}
        onClose={() => setIsSignOutVisible(false)}
        message={t('signOutMessage')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  segment: { flex: 1, height: sizes.bar, borderRadius: radii.pill, backgroundColor: colors.borderStrong },
  reachedSegment: { backgroundColor: colors.primary },
});
