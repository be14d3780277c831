import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useChangeLevel } from '@/api/results';
import { LevelField } from '@/components/profile-fields';
import { Button, ErrorNotice, Notice, Sheet, showToast, usePlayerLabels } from '@/components/ui';
import { getBandMidpoint } from '@/lib/levelBands';
import type { Level } from '@/lib/playerAttributes';

type ChangeLevelSheetProps = { isVisible: boolean; onClose: () => void; level: Level; levelRating: number };

export function ChangeLevelSheet({ isVisible, onClose, level, levelRating }: ChangeLevelSheetProps): ReactElement {
  const { t } = useTranslation('profile');
  const { getLevelLabel } = usePlayerLabels();
  const [pickedLevel, setPickedLevel] = useState<Level | null>(null);
  const changeLevel = useChangeLevel();

  function closeSheet(): void {
    setPickedLevel(null);
    changeLevel.reset();
    onClose();
  }

  function confirmChange(newLevel: Level): void {
    changeLevel.mutate(newLevel, {
      onSuccess: () => {
        closeSheet();
        showToast({ tone: 'success', message: t('level.changed', { level: getLevelLabel(newLevel) }) });
      },
    });
  }

  const confirmation = pickedLevel && pickedLevel !== level && (
    <>
      <Notice
        tone="premium"
        message={t('level.consequence', { from: levelRating, to: getBandMidpoint(pickedLevel) })}
      />
      <ErrorNotice error={changeLevel.error} />
      <Button
        label={t('level.confirm', { level: getLevelLabel(pickedLevel) })}
        isLoading={changeLevel.isPending}
        onPress={() => confirmChange(pickedLevel)}
      />
    </>
  );

  return (
    <Sheet
      isVisible={isVisible}
      onClose={closeSheet}
      title={t('level.change')}
      subtitle={t('level.hint')}
      footer={confirmation}
    >
      <LevelField hasLabel={false} value={pickedLevel ?? level} onChange={setPickedLevel} />
    </Sheet>
  );
}
