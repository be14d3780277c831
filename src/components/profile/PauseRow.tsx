import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup } from '@/components/ui';

import { PauseSheet } from './PauseSheet';

export function PauseRow({ isPaused }: { isPaused: boolean }): ReactElement {
  const { t } = useTranslation('profile');
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      {!isPaused && (
        <RowGroup>
          <ListRow
            icon="pause"
            tone="premium"
            title={t('pause.title')}
            subtitle={t('pause.hint')}
            onPress={() => setIsSheetVisible(true)}
          />
        </RowGroup>
      )}
      <PauseSheet isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </>
  );
}
