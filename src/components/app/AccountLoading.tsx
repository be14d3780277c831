import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { EmptyState, Stack, Text } from '@/components/ui';
import { useErrorText } from '@/i18n/useErrorText';
import { endSession } from '@/store/session';
import { colors } from '@/theme';

import { CenteredScreen } from './CenteredScreen';

interface AccountLoadingProps {
  error: Error | null;
  onRetry: () => void;
}

/** Shown while a session has no cached account, which decides between onboarding and Today. */
export function AccountLoading({ error, onRetry }: AccountLoadingProps): ReactElement {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  return (
    <CenteredScreen>
      {error ? (
        <EmptyState
          icon="cloud-offline"
          tone="danger"
          title={t('accountLoading.errorTitle')}
          message={getErrorText(error)}
          action={{ label: t('actions.retry'), icon: 'refresh', onPress: onRetry }}
          secondaryAction={{ label: t('actions.signOut'), onPress: endSession }}
        />
      ) : (
        <Stack gap="lg" align="center">
          <ActivityIndicator aria-hidden size="large" color={colors.primary} />
          <Text role="heading" variant="subheading" color="textSecondary">
            {t('accountLoading.label')}
          </Text>
        </Stack>
      )}
    </CenteredScreen>
  );
}
