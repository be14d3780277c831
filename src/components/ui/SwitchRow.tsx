import type { ReactElement } from 'react';

import { ListRow, type ListRowProps } from './ListRow';
import { Switch, type SwitchProps } from './Switch';

type SwitchRowProps = Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'tone'> & Omit<SwitchProps, 'label'>;

export function SwitchRow({ value, onChange, disabled, ...rowProps }: SwitchRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      trailing={<Switch label={rowProps.title} value={value} onChange={onChange} disabled={disabled} />}
    />
  );
}
