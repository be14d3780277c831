import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '@/components/ui';

import { BlockSheet } from './BlockSheet';
import { ReportSheet } from './ReportSheet';

type SafetySheetProps = {
  player: { id: string; firstName: string };
  isVisible: boolean;
  onClose: () => void;
  /** Listed above Report and Block. */
  actions?: readonly SheetAction[];
  onBlocked?: () => void;
};

/** The menu of another player, with the Report and Block sheets that it leads to. */
export function SafetySheet({ player, isVisible, onClose, actions = [], onBlocked }: SafetySheetProps): ReactElement {
  const { t } = useTranslation('safety');
  const [openSheet, setOpenSheet] = useState<'report' | 'block' | null>(null);
  const name = player.firstName;
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <ActionSheet
        isVisible={isVisible}
        onClose={onClose}
        title={name}
        actions={[
          ...actions,
          {
            label: t('report.action', { name }),
            icon: 'flag',
            isDestructive: true,
            onPress: () => setOpenSheet('report'),
          },
          {
            label: t('block.action', { name }),
            icon: 'ban',
            isDestructive: true,
            onPress: () => setOpenSheet('block'),
          },
        ]}
      />
      <ReportSheet
        key={player.id}
        player={player}
        isVisible={openSheet === 'report'}
        onClose={closeSheet}
        onBlock={() => setOpenSheet('block')}
      />
      <BlockSheet player={player} isVisible={openSheet === 'block'} onClose={closeSheet} onBlocked={onBlocked} />
    </>
  );
}
