import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { useUndoDismissal } from '@/components/partners/useUndoDismissal';
import { Avatar, Button, ListRow } from '@/components/ui';

import { useExclusionText } from './useExclusionText';

export function ExclusionRow({ exclusion }: { exclusion: Schemas['Exclusion'] }): ReactElement {
  const { t } = useTranslation(['resolution', 'common']);
  const getExclusionText = useExclusionText();
  const { id, firstName } = exclusion.candidate;
  const { undoDismissal, isUndoing } = useUndoDismissal(exclusion.candidate);
  const canUndo = exclusion.code === 'declined_recently' && exclusion.detail.source === 'dismissed';

  return (
    <ListRow
      leading={<Avatar size="sm" id={id} name={firstName} />}
      title={firstName}
      subtitle={getExclusionText(exclusion)}
      onPress={exclusion.code === 'blocked' ? undefined : () => router.push(`/partners/${id}`)}
      trailing={
        canUndo && (
          <Button
            variant="ghost"
            size="sm"
            label={t('common:actions.undo')}
            aria-label={t('undoFor', { name: firstName })}
            isLoading={isUndoing}
            onPress={undoDismissal}
          />
        )
      }
    />
  );
}
