import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSetHomePosition } from '@/api/account';
import { PositionNotice } from '@/components/clubs/PositionNotice';
import { usePositionRequest } from '@/components/clubs/usePositionRequest';
import { ErrorNotice, SwitchRow } from '@/components/ui';

import { RowNotices } from './RowNotices';

export function LocationRow({ isEnabled }: { isEnabled: boolean }): ReactElement {
  const { t } = useTranslation('profile');
  const setHomePosition = useSetHomePosition();
  const { status, requestPosition } = usePositionRequest(setHomePosition.mutate);
  const isChanging = status === 'pending' || setHomePosition.isPending;

  return (
    <>
      <SwitchRow
        icon="navigate"
        title={t('settings.location')}
        subtitle={isEnabled ? t('settings.locationOnHint') : t('settings.locationOffHint')}
        value={isEnabled}
        disabled={isChanging}
        onChange={(isTurnedOn) => (isTurnedOn ? void requestPosition() : setHomePosition.mutate(null))}
      />
      <RowNotices>
        <PositionNotice status={status} alternative={t('settings.locationOffHint')} />
        <ErrorNotice error={setHomePosition.error} />
      </RowNotices>
    </>
  );
}
