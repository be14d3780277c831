import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui';

/** Asks before the back button, the swipe gesture or Android back closes a screen with unsaved input. */
export function DiscardGuard({ hasUnsavedInput }: { hasUnsavedInput: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const confirmedAction = useRef<NavigationAction>(null);
  usePreventRemove(hasUnsavedInput, ({ data }) => setBlockedAction(data.action));

  function discardInput(): void {
    confirmedAction.current = blockedAction;
    setBlockedAction(null);
  }

  // Runs after the sheet has closed, so that iOS does not pop a screen that is presenting a modal.
  function dispatchConfirmedAction(): void {
    if (confirmedAction.current) navigation.dispatch(confirmedAction.current);
    confirmedAction.current = null;
  }

  return (
    <ConfirmSheet
      isVisible={blockedAction !== null}
      onClose={() => setBlockedAction(null)}
      onClosed={dispatchConfirmedAction}
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      isDestructive
      onConfirm={discardInput}
    />
  );
}
