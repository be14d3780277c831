import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { ErrorNotice } from './ErrorNotice';
import { Sheet } from './Sheet';
import type { SheetProps } from './SheetPanel';
import { Text } from './Text';

type ConfirmSheetProps = Pick<SheetProps, 'isVisible' | 'onClose' | 'onClosed' | 'title'> & {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  isDestructive?: boolean;
  isLoading?: boolean;
  error?: Error | null;
  children?: ReactNode;
};

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  isDestructive = false,
  isLoading,
  error = null,
  children,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Sheet
      {...sheetProps}
      footer={
        <>
          <ErrorNotice error={error} />
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isLoading={isLoading}
            onPress={onConfirm}
          />
          <Button label={cancelLabel ?? t('actions.cancel')} variant="secondary" onPress={sheetProps.onClose} />
        </>
      }
    >
      <Text color="textSecondary">{message}</Text>
      {children}
    </Sheet>
  );
}
