import { useEffect, type ReactElement, type ReactNode } from 'react';

import { DiscardGuard } from '@/components/forms/DiscardGuard';
import { BottomBar, Button, ErrorNotice, navigateBack, Screen, showToast } from '@/components/ui';

type EditorScreenProps = {
  title: string;
  subtitle?: string;
  submitLabel: string;
  successMessage: string;
  isDirty: boolean;
  mutation: { isPending: boolean; isSuccess: boolean; error: Error | null };
  onSubmit: () => void;
  children: ReactNode;
};

/** A form's screen. It closes after a save, and asks before it closes with unsaved input. */
export function EditorScreen({
  submitLabel,
  successMessage,
  isDirty,
  mutation: { isPending, isSuccess, error },
  onSubmit,
  children,
  ...headerProps
}: EditorScreenProps): ReactElement {
  useEffect(() => {
    if (!isSuccess) return;
    showToast({ message: successMessage, tone: 'success' });
    navigateBack();
  }, [isSuccess, successMessage]);

  return (
    <Screen
      {...headerProps}
      footer={
        <BottomBar>
          <ErrorNotice error={error} />
          <Button label={submitLabel} isLoading={isPending} onPress={onSubmit} />
        </BottomBar>
      }
    >
      {children}
      <DiscardGuard hasUnsavedInput={isDirty && !isSuccess} />
    </Screen>
  );
}
