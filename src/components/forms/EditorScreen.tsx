import { useEffect, type ReactElement, type ReactNode } from 'react';

import { BottomBar, Button, ErrorNotice, navigateBack, Screen, showToast } from '@/components/ui';

import { DiscardGuard } from './DiscardGuard';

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
  // In an effect, so that DiscardGuard has seen the save before the screen closes.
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
