import { useRef, type ReactElement } from 'react';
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

/**
 * A menu. The chosen action runs after the sheet has closed, because iOS would dismiss a system dialog,
 * such as the share sheet, together with the modal that presented it.
 */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
  const selectedAction = useRef<SheetAction>(null);

  function selectAction(action: SheetAction): void {
    selectedAction.current = action;
    sheetProps.onClose();
  }

  function runSelectedAction(): void {
    selectedAction.current?.onPress();
    selectedAction.current = null;
  }

  return (
    <Sheet {...sheetProps} onClosed={runSelectedAction}>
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
