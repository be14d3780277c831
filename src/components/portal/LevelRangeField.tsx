import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SectionLabel, SegmentedControl, Stack } from '@/components/ui';
import type { EventForm } from '@/lib/eventForm';
import { LEVELS, type Level } from '@/lib/playerAttributes';

/** Moving one bound past the other moves both, so the range is never empty. */
export function LevelRangeField({ control }: { control: Control<EventForm> }): ReactElement {
  const { t } = useTranslation(['portal', 'player']);
  const { value: minLevel, onChange: setMinLevel } = useController({ control, name: 'minLevel' }).field;
  const { value: maxLevel, onChange: setMaxLevel } = useController({ control, name: 'maxLevel' }).field;
  const options = LEVELS.map((value) => ({ value, label: t(`player:levels.${value}`) }));

  function changeMinLevel(level: Level): void {
    setMinLevel(level);
    if (LEVELS.indexOf(level) > LEVELS.indexOf(maxLevel)) setMaxLevel(level);
  }

  function changeMaxLevel(level: Level): void {
    setMaxLevel(level);
    if (LEVELS.indexOf(level) < LEVELS.indexOf(minLevel)) setMinLevel(level);
  }

  return (
    <Stack gap="sm">
      <SectionLabel label={t('eventForm.minLevel')} />
      <SegmentedControl label={t('eventForm.minLevel')} options={options} value={minLevel} onChange={changeMinLevel} />
      <SectionLabel label={t('eventForm.maxLevel')} />
      <SegmentedControl label={t('eventForm.maxLevel')} options={options} value={maxLevel} onChange={changeMaxLevel} />
    </Stack>
  );
}
