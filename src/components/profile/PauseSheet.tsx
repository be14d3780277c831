import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSetPause } from '@/api/account';
import { DateTimeRow } from '@/components/forms/DateTimeRow';
import { Button, ErrorNotice, SegmentedControl, Sheet, Text } from '@/components/ui';
import { useDeviceTimeZone } from '@/i18n/useDateFormat';
import { moment } from '@/lib/moment';

const DEFAULT_DAY_COUNT = 7;
const MAX_DAY_COUNT = 365;

function getDateInDays(dayCount: number): Date {
  return moment().add(dayCount, 'days').toDate();
}

export function PauseSheet({ isVisible, onClose }: { isVisible: boolean; onClose: () => void }): ReactElement {
  const { t } = useTranslation('profile');
  const timeZone = useDeviceTimeZone();
  const [end, setEnd] = useState<'date' | 'manual'>('date');
  const [resumeDate, setResumeDate] = useState(() => getDateInDays(DEFAULT_DAY_COUNT));
  const setPause = useSetPause();

  function pauseMatching(): void {
    const until = end === 'date' ? moment.tz(resumeDate, timeZone).format('YYYY-MM-DD') : null;
    setPause.mutate({ until }, { onSuccess: onClose });
  }

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('pause.title')}
      subtitle={t('pause.hint')}
      footer={
        <>
          <ErrorNotice error={setPause.error} />
          <Button icon="pause" label={t('pause.confirm')} isLoading={setPause.isPending} onPress={pauseMatching} />
        </>
      }
    >
      <SegmentedControl
        label={t('pause.duration')}
        options={[
          { value: 'date', label: t('pause.untilDate') },
          { value: 'manual', label: t('pause.untilResumed') },
        ]}
        value={end}
        onChange={setEnd}
      />
      {end === 'date' && (
        <DateTimeRow
          accessibilityLabel={t('pause.resumeDate')}
          mode="date"
          value={resumeDate}
          timeZone={timeZone}
          minimumDate={getDateInDays(1)}
          maximumDate={getDateInDays(MAX_DAY_COUNT)}
          onChange={setResumeDate}
        />
      )}
      <Text color="textSecondary">{t('pause.effect')}</Text>
    </Sheet>
  );
}
