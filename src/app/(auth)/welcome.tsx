import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppleSignInButton } from '@/components/auth/AppleSignInButton';
import { WelcomeHero } from '@/components/auth/WelcomeHero';
import { Button, IconText, Row, Screen, Stack, TextLink } from '@/components/ui';
import { spacing } from '@/theme';

export default function WelcomeScreen(): ReactElement {
  const { t } = useTranslation('auth');

  return (
    <Screen hero={<WelcomeHero />}>
      <Stack gap="md" style={styles.actions}>
        <Button icon="mail" label={t('welcome.email')} onPress={() => router.push('/sign-in/email')} />
        <AppleSignInButton />
      </Stack>
      <Stack>
        <IconText
          icon="lock-closed"
          text={t('privacyNote')}
          color="textSecondary"
          iconColor="textSecondary"
          isCentered
        />
        <Row gap="xl" justify="center">
          <TextLink role="link" label={t('welcome.terms')} onPress={() => router.push('/legal/terms')} />
          <TextLink role="link" label={t('welcome.privacy')} onPress={() => router.push('/legal/privacy')} />
        </Row>
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { paddingHorizontal: spacing.sm, paddingTop: spacing.md, paddingBottom: spacing.xs },
});
