import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBlockPlayer } from '@/api/safety';
import { ConfirmSheet, showToast } from '@/components/ui';

type BlockSheetProps = {
  player: { id: string; firstName: string };
  isVisible: boolean;
  onClose: () => void;
  onBlocked?: () => void;
};

export function BlockSheet({ player, isVisible, onClose, onBlocked }: BlockSheetProps): ReactElement {
  const { t } = useTranslation('safety');
  const block = useBlockPlayer();
  const name = player.firstName;

  function closeSheet(): void {
    if (block.isError) block.reset();
    onClose();
  }

  function finishBlock(): void {
    onClose();
    showToast({ tone: 'success', message: t('block.done', { name }) });
    onBlocked?.();
  }

  return (
    <ConfirmSheet
      isVisible={isVisible}
      onClose={closeSheet}
      title={t('block.title', { name })}
      message={t('block.message', { name })}
      confirmLabel={t('block.confirm')}
      isDestructive
      isLoading={block.isPending}
      error={block.error}
      onConfirm={() => block.mutate(player.id, { onSuccess: finishBlock })}
    />
  );
}
