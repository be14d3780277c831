import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export type SheetAction = {
  label: string;
  icon: IconName;
  onPress: () => void;
  hint?: string;
  isDestructive?: boolean;
};

type ActionSheetProps = {
  isVisible: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  actions: readonly SheetAction[];
};

/** A menu. Choosing an action calls `onClose` and then the action's `onPress`. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
  function selectAction(action: SheetAction): void {
    sheetProps.onClose();
    action.onPress();
  }

  return (
    <Sheet {...sheetProps}>
      <View>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            title={action.label}
            subtitle={action.hint}
            icon={action.icon}
            tone={action.isDestructive ? 'danger' : 'primary'}
            titleColor={action.isDestructive ? 'danger' : 'text'}
            hasChevron={false}
            onPress={() => selectAction(action)}
          />
        ))}
      </View>
    </Sheet>
  );
}
