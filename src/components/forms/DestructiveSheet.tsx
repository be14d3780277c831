import type { UseMutationResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { ConfirmSheet, showToast } from '@/components/ui';

import type { SheetVisibility } from './useSheetTarget';

type DestructiveSheetProps = SheetVisibility & {
  mutation: UseMutationResult<unknown, Error, string>;
  targetId: string;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  successMessage: string;
};

/** Asks for confirmation, runs `mutation` on `targetId`, and stays open to show a failure. */
export function DestructiveSheet({
  mutation,
  targetId,
  successMessage,
  onClose,
  ...sheetProps
}: DestructiveSheetProps): ReactElement {
  function close(): void {
    if (mutation.isError) mutation.reset();
    onClose();
  }

  function handleSuccess(): void {
    onClose();
    showToast({ message: successMessage, tone: 'success' });
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      isDestructive
      isLoading={mutation.isPending}
      error={mutation.error}
      onClose={close}
      onConfirm={() => mutation.mutate(targetId, { onSuccess: handleSuccess })}
    />
  );
}
