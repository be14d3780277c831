import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { colors, sizes, type ColorName } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

type IconProps = {
  name: IconName;
  size?: keyof typeof sizes.icon;
  color?: ColorName;
};

/** Decorative: the enclosing control or the adjacent text carries the accessible name. */
export function Icon({ name, size = 'md', color = 'text' }: IconProps): ReactElement {
  return <Ionicons aria-hidden name={name} size={sizes.icon[size]} color={colors[color]} />;
}
