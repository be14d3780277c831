import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeleteAccount } from '@/api/account';
import { ConfirmSheet, IconTile, ListRow, Row, Stack, Text, type IconName } from '@/components/ui';

const CONSEQUENCES = [
  { key: 'profile', icon: 'person' },
  { key: 'matches', icon: 'calendar' },
  { key: 'partners', icon: 'chatbubble' },
  { key: 'billing', icon: 'card' },
] as const satisfies { key: string; icon: IconName }[];

export function DeleteAccountRow({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation('profile');
  const [isConfirming, setIsConfirming] = useState(false);
  const deleteAccount = useDeleteAccount(userId);

  return (
    <>
      <ListRow
        icon="trash"
        tone="danger"
        titleColor="danger"
        title={t('deletion.action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('deletion.title')}
        message={t('deletion.message')}
        confirmLabel={t('deletion.confirm')}
        cancelLabel={t('deletion.cancel')}
        isDestructive
        isLoading={deleteAccount.isPending}
        error={deleteAccount.error}
        onConfirm={() => deleteAccount.mutate()}
      >
        <Stack gap="md">
          {CONSEQUENCES.map(({ key, icon }) => (
            <Row key={key} gap="md">
              <IconTile icon={icon} tone="danger" />
              <Stack flex>
                <Text variant="caption">{t(`deletion.consequences.${key}`)}</Text>
              </Stack>
            </Row>
          ))}
        </Stack>
      </ConfirmSheet>
    </>
  );
}
